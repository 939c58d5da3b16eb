import { render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { TestApp } from '../support/TestApp';
import { pressButton } from '../support/userActions';

describe('when the database cannot open', () => {
  async function launchWithFailingDatabase() {
    const app = new TestApp();
    await app.storeLesson({ title: 'Fractions' });
    app.connection.shouldFail = () => true;
    render(<App services={app} />);
    return app;
  }

  it('says so', async () => {
    await launchWithFailingDatabase();

    expect(await screen.findByText("Couldn't open your lessons")).toBeOnTheScreen();
  });

  it('shows the stored lessons after Try again', async () => {
    const app = await launchWithFailingDatabase();
    await screen.findByText("Couldn't open your lessons");
    app.connection.stopFailing();

    await pressButton('Try again');

    expect(await screen.findByText('Fractions')).toBeOnTheScreen();
  });
});

describe('when a screen throws while rendering', () => {
  async function openThrowingScreen() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = new TestApp();
    app.DatePicker = () => {
      throw new Error('Injected render failure');
    };
    await app.launch();
    await screen.findByText('No lessons yet');
    await pressButton('New lesson');
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('says so', async () => {
    await openThrowingScreen();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to the lessons after Try again', async () => {
    await openThrowingScreen();

    await pressButton('Try again');

    expect(await screen.findByText('No lessons yet')).toBeOnTheScreen();
  });
});
