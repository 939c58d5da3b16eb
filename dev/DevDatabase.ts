import { Database } from '@/services/database/Database';
import { openDeviceConnection } from '@/services/database/openDeviceConnection';
import type { SqlExecutor } from '@/services/database/SqlConnection';
import { type DevOptions, getDevOptions } from './devOptions';
import { loadSampleLessons } from './samples/loadSampleLessons';

/** The real database, plus the sample lessons and simulated failures that `DevOptions` selects. */
export class DevDatabase extends Database {
  private isOpen = false;

  constructor() {
    super(openDeviceConnection);
  }

  override async open(): Promise<void> {
    const { fail, samples } = getDevOptions();
    if (fail === 'open') throw new Error('Simulated failure: fail=open');
    await super.open();
    if (samples !== 'none') await loadSampleLessons(this, samples);
    this.isOpen = true;
  }

  override async runQuery<Result>(task: (sql: SqlExecutor) => Promise<Result>): Promise<Result> {
    this.throwIfFailing('reads');
    return super.runQuery(task);
  }

  override async runTransaction<Result>(
    task: (sql: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    this.throwIfFailing('writes');
    return super.runTransaction(task);
  }

  private throwIfFailing(operation: DevOptions['fail']): void {
    if (this.isOpen && getDevOptions().fail === operation) {
      throw new Error(`Simulated failure: fail=${operation}`);
    }
  }
}
