export const libraryRecordSchemas = [] as const;
