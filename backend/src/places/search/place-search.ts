import { getDistanceKm, PLACE_KINDS, type LatLng } from '@adey/core';
import { WHOLE_CITY } from '../addresses';
import { isBundled, listNames, type CatalogPlace, type Prominence } from '../catalog-place';
import { AREAS } from '../data/areas';
import { foldWords, getNameKey } from './fold';
import { KIND_WORDS } from './kind-words';
import { listPhrases, NameIndex, type Phrase } from './name-index';

const MAX_QUERY_WORDS = 8;
const MINOR_WORD_WEIGHT = 0.4;
const MIN_GENERIC_WORD_SIMILARITY = 0.9;
/** The value of a word that matches a place's kind or sub-city, relative to one in its name. */
const CONTEXT_WEIGHT = 0.8;
const MIN_TEXT_SCORE = 0.62;
const MAX_TEXT_SCORE_GAP = 0.22;

// A query that matches fully scores 1. These bonuses order the places that match about equally.
const NAME_SHARE_BONUS = 0.1;
/** Puts "Kirkos Church", typed in full, above the more famous Kirkos. */
const EXACT_NAME_BONUS = 0.1;
const PROMINENCE_BONUSES: Record<Prominence, number> = { famous: 0.16, known: 0.11, local: 0 };
const NEARNESS_BONUS = 0.02;

interface Query {
  phrases: Phrase[];
  /** One per word, with a sum of 1. */
  wordWeights: number[];
}

interface TextMatch {
  place: CatalogPlace;
  textScore: number;
}

/** Once "Piassa" has matched, "Plaza" is not worth listing. */
function dropWeakMatches(matches: TextMatch[]): TextMatch[] {
  const bestScore = matches.reduce((best, { textScore }) => Math.max(best, textScore), 0);
  return matches.filter(({ textScore }) => textScore >= bestScore - MAX_TEXT_SCORE_GAP);
}

/** For each item that matches part of the query, its best score for each word. */
function scoreWords<Item>(index: NameIndex<Item>, query: Query): Map<Item, number[]> {
  const scoresByItem = new Map<Item, number[]>();
  for (const phrase of query.phrases) {
    const { firstWordIndex, wordCount } = phrase;
    for (const { similarity, nameShares } of index.findMatches(phrase)) {
      for (const [item, nameShare] of nameShares) {
        const scores = scoresByItem.get(item) ?? query.wordWeights.map(() => 0);
        scoresByItem.set(item, scores);
        const bonus = (NAME_SHARE_BONUS * nameShare) / wordCount;
        for (let word = firstWordIndex; word < firstWordIndex + wordCount; word += 1) {
          const score = similarity * ((query.wordWeights[word] ?? 0) + bonus);
          scores[word] = Math.max(scores[word] ?? 0, score);
        }
      }
    }
  }
  return scoresByItem;
}

export class PlaceSearch {
  private readonly bundledIndex = new NameIndex<CatalogPlace>();
  // Thousands of local places start with any two consonants, and none of them would rank.
  private readonly localIndex = new NameIndex<CatalogPlace>({
    minSkeletonLength: 3,
    maxWordCount: 1,
  });
  private readonly kindIndex = new NameIndex<string>();
  private readonly areaIndex = new NameIndex<string>();
  private readonly bundledNameKeys = new WeakMap<CatalogPlace, string[]>();

  constructor() {
    for (const kind of PLACE_KINDS) {
      for (const word of KIND_WORDS[kind]) this.kindIndex.addName(kind, word);
    }
    for (const [areaId, { en }] of Object.entries(AREAS)) {
      for (const name of [en, WHOLE_CITY.en]) this.areaIndex.addName(areaId, name);
    }
  }

  addPlace(place: CatalogPlace): void {
    for (const name of listNames(place)) this.getIndex(place).addName(place, name);
    if (isBundled(place)) this.bundledNameKeys.set(place, listNames(place).map(getNameKey));
  }

  removePlace(place: CatalogPlace): void {
    for (const name of listNames(place)) this.getIndex(place).removeName(place, name);
  }

  /** The best matches first. Of equal matches, the one nearest to `position` comes first. */
  findPlaces(text: string, limit: number, position?: LatLng): CatalogPlace[] {
    const nameKey = getNameKey(text);
    return dropWeakMatches(this.matchText(text))
      .map(({ place, textScore }) => {
        const exactness = this.bundledNameKeys.get(place)?.includes(nameKey) ? EXACT_NAME_BONUS : 0;
        const nearness = position ? NEARNESS_BONUS / (1 + getDistanceKm(position, place)) : 0;
        const score = textScore + exactness + PROMINENCE_BONUSES[place.prominence] + nearness;
        return { place, score };
      })
      .sort((first, second) => second.score - first.score)
      .slice(0, limit)
      .map(({ place }) => place);
  }

  private matchText(text: string): TextMatch[] {
    const query = this.parseQuery(text);
    const scoresByKind = scoreWords(this.kindIndex, query);
    const scoresByArea = scoreWords(this.areaIndex, query);
    const matches: TextMatch[] = [];

    for (const index of [this.bundledIndex, this.localIndex]) {
      for (const [place, nameScores] of scoreWords(index, query)) {
        const kindScores = scoresByKind.get(place.kind);
        const areaScores = scoresByArea.get(place.areaId);
        const textScore = nameScores.reduce((sum, nameScore, word) => {
          const contextScore = Math.max(kindScores?.[word] ?? 0, areaScores?.[word] ?? 0);
          return sum + Math.max(nameScore, CONTEXT_WEIGHT * contextScore);
        }, 0);
        if (textScore >= MIN_TEXT_SCORE) matches.push({ place, textScore });
      }
    }
    return matches;
  }

  private parseQuery(text: string): Query {
    const phrases = listPhrases(foldWords(text).slice(0, MAX_QUERY_WORDS));
    const weights = phrases
      .filter(({ wordCount }) => wordCount === 1)
      .map((word) => (this.isMinorWord(word) ? MINOR_WORD_WEIGHT : 1));
    const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
    return { phrases, wordWeights: weights.map((weight) => weight / totalWeight) };
  }

  /** True for a single letter, and for a generic word such as "square". */
  private isMinorWord(word: Phrase): boolean {
    if (word.spelling.length === 1) return true;
    return this.kindIndex
      .findMatches(word)
      .some(({ similarity }) => similarity >= MIN_GENERIC_WORD_SIMILARITY);
  }

  private getIndex(place: CatalogPlace): NameIndex<CatalogPlace> {
    return isBundled(place) ? this.bundledIndex : this.localIndex;
  }
}
