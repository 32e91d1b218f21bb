/** The version of the stored records, in the database and in a backup file. */
export const FORMAT_VERSION = 1;
