import SearchableMap from 'minisearch/SearchableMap';
import { foldWords, getSkeleton, joinWords } from './fold';
import { createSimilarityScorer } from './similarity';

const MAX_PHRASE_WORDS = 3;
const MIN_LETTERS_FOR_TYPO = 4;

/** Adjacent words of a name or a query, joined into one spelling. */
export interface Phrase {
  spelling: string;
  firstWordIndex: number;
  wordCount: number;
  /** Only the end of a query can be half typed. */
  endsText: boolean;
}

/** Outside these limits a phrase matches only names with the same consonants. */
interface InexactMatchLimits {
  minSkeletonLength: number;
  maxWordCount: number;
}

const NO_LIMITS: InexactMatchLimits = { minSkeletonLength: 1, maxWordCount: MAX_PHRASE_WORDS };

export interface PhraseMatch<Item> {
  similarity: number;
  /** For each item with the matched phrase, the fraction of its name that the phrase makes up. */
  nameShares: ReadonlyMap<Item, number>;
}

/** The spellings of one skeleton, each with its `nameShares`. */
type Spellings<Item> = Map<string, Map<Item, number>>;

export function listPhrases(words: string[]): Phrase[] {
  return words.flatMap((_word, firstWordIndex) => {
    const nextWords = words.slice(firstWordIndex, firstWordIndex + MAX_PHRASE_WORDS);
    return nextWords.map((_nextWord, index) => ({
      spelling: joinWords(nextWords.slice(0, index + 1)),
      firstWordIndex,
      wordCount: index + 1,
      endsText: firstWordIndex + index === words.length - 1,
    }));
  });
}

/** Finds items by any phrase of their names: first by its consonants, then by its spelling. */
export class NameIndex<Item> {
  private readonly spellingsBySkeleton = new SearchableMap<Spellings<Item>>();

  constructor(private readonly limits: InexactMatchLimits = NO_LIMITS) {}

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

  findMatches(phrase: Phrase): PhraseMatch<Item>[] {
    const getSimilarity = createSimilarityScorer(phrase.spelling);
    const matches: PhraseMatch<Item>[] = [];
    for (const spellings of this.findSpellings(phrase)) {
      for (const [spelling, nameShares] of spellings) {
        const similarity = getSimilarity(spelling);
        if (similarity > 0) matches.push({ similarity, nameShares });
      }
    }
    return matches;
  }

  private findSpellings({ spelling, wordCount, endsText }: Phrase): Iterable<Spellings<Item>> {
    const skeleton = getSkeleton(spelling);
    const exact = [this.spellingsBySkeleton.get(skeleton) ?? new Map()];
    if (skeleton.length < this.limits.minSkeletonLength || wordCount > this.limits.maxWordCount) {
      return exact;
    }
    const found = new Set(endsText ? this.spellingsBySkeleton.atPrefix(skeleton).values() : exact);
    if (spelling.length >= MIN_LETTERS_FOR_TYPO) {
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
