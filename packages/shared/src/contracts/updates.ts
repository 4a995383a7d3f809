export const updateRecordSchemas = [] as const;
