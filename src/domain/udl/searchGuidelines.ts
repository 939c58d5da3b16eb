import { normalizeDigits, normalizeSearchText } from '../text';
import { CHECKPOINTS, getCheckpointPath, type Principle, PRINCIPLES } from './guidelines';

export interface GuidelineSearchResult {
  /** Only the matching checkpoints, and the guidelines and principles that hold them. */
  principles: Principle[];
  checkpointCount: number;
  /** The description or strategy that holds a search term missing from the checkpoint's titles. */
  excerptsByCheckpointId: Map<string, string | undefined>;
}

/** A guideline id ("7") or a checkpoint id ("7.1"). Some keypads type a comma as the separator. */
const ID_PATTERN = /\d+(?:[.,]\d+)?/g;
const WORD_SEPARATORS = /[\s\d.,;:!?&"()/–—-]+/;

/** Maps British and American spellings to one form: "-ise/-ize", "-our/-or", "practise/practice". */
function foldSpelling(text: string): string {
  return text
    .replaceAll('z', 's')
    .replace(/(\w{3})ou/g, '$1o')
    .replaceAll('practis', 'practic');
}

function getWords(text: string): string[] {
  return foldSpelling(normalizeSearchText(text)).split(WORD_SEPARATORS).filter(Boolean);
}

/** A term matches the start of a word, so a term without its plural ending finds both forms. */
function getSearchTerms(searchText: string): string[] {
  return getWords(searchText).map((word) => word.replace(/(\w{4})(?:ies|s)$/, '$1'));
}

/** Holds only the bundled text, so it is bounded. */
const wordsByText = new Map<string, string[]>();

function hasTerm(bundledText: string, term: string): boolean {
  const words = wordsByText.get(bundledText) ?? getWords(bundledText);
  wordsByText.set(bundledText, words);
  return words.some((word) => word.startsWith(term));
}

function filterPrinciples(isIncluded: (checkpointId: string) => boolean): Principle[] {
  return PRINCIPLES.map((principle) => ({
    ...principle,
    guidelines: principle.guidelines
      .map((guideline) => ({
        ...guideline,
        checkpoints: guideline.checkpoints.filter(({ id }) => isIncluded(id)),
      }))
      .filter(({ checkpoints }) => checkpoints.length > 0),
  })).filter(({ guidelines }) => guidelines.length > 0);
}

/**
 * Finds the checkpoints that have any of the ids in `searchText` and all of its words. Text with no
 * id and no word matches every checkpoint.
 */
export function searchGuidelines(searchText: string): GuidelineSearchResult {
  const asciiDigitText = normalizeDigits(searchText);
  const ids = (asciiDigitText.match(ID_PATTERN) ?? []).map((id) => id.replace(',', '.'));
  const terms = getSearchTerms(asciiDigitText);
  const excerptsByCheckpointId = new Map<string, string | undefined>();

  for (const { id, guidelineId, title, description, strategies } of CHECKPOINTS) {
    if (ids.length > 0 && !ids.includes(id) && !ids.includes(guidelineId)) continue;
    const { principle, guideline } = getCheckpointPath(id);
    const titles = [principle.title, guideline.title, title];
    const excerpts = terms
      .filter((term) => !titles.some((text) => hasTerm(text, term)))
      .map((term) => [description, ...strategies].find((text) => hasTerm(text, term)));
    if (!excerpts.includes(undefined)) excerptsByCheckpointId.set(id, excerpts[0]);
  }

  return {
    principles: filterPrinciples((checkpointId) => excerptsByCheckpointId.has(checkpointId)),
    checkpointCount: excerptsByCheckpointId.size,
    excerptsByCheckpointId,
  };
}
