import SearchableMap from 'minisearch/SearchableMap';
import { foldWords, getSkeleton, joinWords } from './fold';
import { getSimilarity } from './similarity';

const MAX_PHRASE_WORDS = 3;
const MIN_SIMILARITY = 0.72;
const MIN_LETTERS_FOR_TYPO = 4;

/** Adjacent words of a name or a query, joined into one spelling. */
export interface Phrase {
  spelling: string;
  firstWordIndex: number;
  wordCount: number;
}

export interface PhraseMatch<Item> {
  similarity: number;
  /** For each item with the matched phrase, the fraction of its name that the phrase makes up. */
  nameShares: ReadonlyMap<Item, number>;
}

export function listPhrases(words: string[]): Phrase[] {
  return words.flatMap((_word, firstWordIndex) => {
    const nextWords = words.slice(firstWordIndex, firstWordIndex + MAX_PHRASE_WORDS);
    return nextWords.map((_nextWord, index) => ({
      spelling: joinWords(nextWords.slice(0, index + 1)),
      firstWordIndex,
      wordCount: index + 1,
    }));
  });
}

/** Finds items by any phrase of their names: first by its consonants, then by its spelling. */
export class NameIndex<Item> {
  private readonly spellingsBySkeleton = new SearchableMap<Map<string, Map<Item, number>>>();

  /** Skeletons shorter than `minInexactLength` match only exactly, which bounds the work. */
  constructor(private readonly minInexactLength: number) {}

  addName(item: Item, name: string): void {
    const words = foldWords(name);
    for (const { spelling, wordCount } of listPhrases(words)) {
      const nameShares = this.getNameShares(spelling);
      nameShares.set(item, Math.max(nameShares.get(item) ?? 0, wordCount / words.length));
    }
  }

  removeName(item: Item, name: string): void {
    for (const { spelling } of listPhrases(foldWords(name))) {
      this.getNameShares(spelling).delete(item);
    }
  }

  findMatches(typed: string): PhraseMatch<Item>[] {
    const matches: PhraseMatch<Item>[] = [];
    for (const spellings of this.findSpellings(typed)) {
      for (const [spelling, nameShares] of spellings) {
        const similarity = getSimilarity(typed, spelling);
        if (similarity >= MIN_SIMILARITY) matches.push({ similarity, nameShares });
      }
    }
    return matches;
  }

  private findSpellings(typed: string): Iterable<Map<string, Map<Item, number>>> {
    const skeleton = getSkeleton(typed);
    if (skeleton.length < this.minInexactLength) {
      return [this.spellingsBySkeleton.get(skeleton) ?? new Map()];
    }
    const found = new Set(this.spellingsBySkeleton.atPrefix(skeleton).values());
    if (typed.length >= MIN_LETTERS_FOR_TYPO) {
      for (const [spellings] of this.spellingsBySkeleton.fuzzyGet(skeleton, 1).values()) {
        found.add(spellings);
      }
    }
    return found;
  }

  private getNameShares(spelling: string): Map<Item, number> {
    const spellings = this.spellingsBySkeleton.fetch(getSkeleton(spelling), () => new Map());
    const nameShares = spellings.get(spelling) ?? new Map<Item, number>();
    spellings.set(spelling, nameShares);
    return nameShares;
  }
}
