import { analysis } from './analysis';
import { backup } from './backup';
import { common } from './common';
import { drafting } from './drafting';
import { guidelines } from './guidelines';
import { insights } from './insights';
import { lessons } from './lessons';
import { planImport } from './planImport';
import { planning } from './planning';
import { reflection } from './reflection';
import { report } from './report';
import { settings } from './settings';
import { teaching } from './teaching';
import { templates } from './templates';

export const en = {
  analysis,
  backup,
  common,
  drafting,
  guidelines,
  insights,
  lessons,
  planImport,
  planning,
  reflection,
  report,
  settings,
  teaching,
  templates,
} as const;
