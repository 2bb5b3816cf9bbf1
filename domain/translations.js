/** A content row's text in the language asked for, or in English where the editor gave none. */
export const translatedText = (row, field, language) => row.translations?.[language]?.[field] ?? row[field];
