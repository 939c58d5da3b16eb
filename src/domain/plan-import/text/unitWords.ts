import { SECONDS_PER_MINUTE } from '../../time';
import { createAlternation } from './characters';

export const MINUTES_PER_HOUR = 60;

/** The unit words of each language, in lower case. */
const UNIT_WORDS = {
  english: {
    minute: "m min mins minute minutes '",
    hour: 'h hr hrs hour hours',
    second: 'sec secs second seconds',
  },
  arabic: { minute: 'دقيقة دقائق', hour: 'ساعة ساعات' },
  chinese: { minute: '分钟 分鐘', hour: '小时 小時' },
  dutch: { minute: 'minuut minuten', hour: 'uur' },
  french: { minute: 'mn', hour: 'heure heures' },
  german: { minute: 'minuten', hour: 'std stunde stunden' },
  greek: { minute: 'λεπτά λεπτα', hour: 'ώρα ώρες' },
  hindi: { minute: 'मिनट', hour: 'घंटा घंटे' },
  indonesian: { minute: 'menit minit' },
  italian: { minute: 'minuto minuti', hour: 'ora ore' },
  japanese: { minute: '分 分間', hour: '時間' },
  korean: { minute: '분', hour: '시간' },
  polish: { minute: 'minut minuta minuty', hour: 'godz godzina godziny' },
  russian: { minute: 'мин минут минута минуты', hour: 'ч час часа часов' },
  scandinavian: { minute: 'minuter minutter', hour: 'timme timmar' },
  spanishAndPortuguese: { minute: 'minuto minutos', hour: 'hora horas' },
  turkish: { minute: 'dk dakika', hour: 'saat' },
  ukrainian: { minute: 'хв хвилин хвилини', hour: 'година години' },
  vietnamese: { minute: 'phút', hour: 'giờ' },
  welsh: { minute: 'munud', hour: 'awr' },
};

type Unit = 'hour' | 'minute' | 'second';

function getUnitWords(unit: Unit): string[] {
  const languages: Partial<Record<Unit, string>>[] = Object.values(UNIT_WORDS);
  return [...new Set(languages.flatMap((words) => words[unit]?.split(' ') ?? []))];
}

export const MINUTES_BY_UNIT_WORD = new Map([
  ...getUnitWords('hour').map((word) => [word, MINUTES_PER_HOUR] as const),
  ...getUnitWords('minute').map((word) => [word, 1] as const),
  ...getUnitWords('second').map((word) => [word, 1 / SECONDS_PER_MINUTE] as const),
]);

/** Units that are often something else: metres, a class name, a quotation mark or a short drill. */
export const AMBIGUOUS_UNIT_WORDS = new Set(['m', 'h', "'", ...getUnitWords('second')]);

export const UNIT_PATTERN = createAlternation([...MINUTES_BY_UNIT_WORD.keys()]);
