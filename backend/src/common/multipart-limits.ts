/** No nesting: a field named `name[4000000000]` would become an array that takes minutes to walk. */
export const MULTIPART_FIELD_LIMITS = { fields: 20, fieldSize: 4096, fieldNestingDepth: 0 };
