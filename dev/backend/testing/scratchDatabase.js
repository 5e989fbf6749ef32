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
        async drop() {
            await client.end();
            await runOnServer(`DROP DATABASE ${name}`);
        },
    };
}

module.exports = { createScratchDatabase };
