/** The PostgreSQL server and login for development and tests when DATABASE_URL is unset. */
export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
