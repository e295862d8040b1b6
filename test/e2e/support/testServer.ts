const DEFAULT_DATABASE_URL = 'postgresql:///footing_dev';

/**
 * Returns how to start the dev server on `port` with an empty database, which is
 * named after `port` and created on the PostgreSQL server of DATABASE_URL.
 */
export function createTestServerOptions(port: string) {
  const databaseUrl = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  databaseUrl.pathname = `/footing_e2e_${port}`;

  return {
    command: 'npm run -s dev:server -- --recreate-database',
    env: {
      API_HOST: '127.0.0.1',
      API_PORT: port,
      DATABASE_URL: databaseUrl.href,
    },
    url: `http://127.0.0.1:${port}/health`,
  };
}
