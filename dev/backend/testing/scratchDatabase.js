const { randomBytes } = require('node:crypto');
const { Client } = require('pg');

async function runOnServer(sql) {
    const client = new Client({ connectionString: process.env.DATABASE_URL });
    await client.connect();
    try {
        await client.query(sql);
    } finally {
        await client.end();
    }
}

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
async function createScratchDatabase() {
    if (!process.env.DATABASE_URL) {
        throw new Error('DATABASE_URL is not set; it must name a PostgreSQL server and a role with CREATEDB');
    }
    const name = `plainlight_scratch_${randomBytes(6).toString('hex')}`;
    await runOnServer(`CREATE DATABASE ${name}`);
    const url = Object.assign(new URL(process.env.DATABASE_URL), { pathname: `/${name}` }).href;
    const client = new Client({ connectionString: url });
    await client.connect();
    return {
        url,
        queryRows: async (sql, values) => (await client.query(sql, values)).rows,
        /** Simulates an outage: closes every connection but that of `queryRows`, and refuses new ones. */
        async refuseConnections() {
            await runOnServer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
            await client.query(
                `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
                 WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
            );
        },
        acceptConnections: () => runOnServer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
        async drop() {
            await client.end();
            await runOnServer(`DROP DATABASE ${name}`);
        },
    };
}

module.exports = { createScratchDatabase };
