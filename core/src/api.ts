/** An ISO 8601 timestamp in UTC. */
export type IsoTimestamp = string;

/** A calendar day in Africa/Addis_Ababa, as YYYY-MM-DD. */
export type IsoDay = string;

export const PAGE_SIZE = 50;

export interface Page<Item> {
  items: Item[];
  /** The `cursor` query parameter of the next page. Absent on the last page. */
  next?: string;
}
