import { openDatabase } from '../src/config/database.js';
import { readSettings, SETTINGS_SCHEMA } from '../src/config/settings.js';
import { setMembership } from '../src/repository/accounts.js';
import { parseAddress } from '../src/service/addresses.js';

const [action, ...addressParts] = process.argv.slice(2);
const address = parseAddress(addressParts.join(' '))?.address;
if (!['grant', 'end'].includes(action) || !address) {
    console.error('Usage: npm run membership -w plainlight-backend -- grant|end ADDRESS');
    process.exit(2);
}

const { DATABASE_URL } = readSettings(SETTINGS_SCHEMA.pick({ DATABASE_URL: true }), process.env);
const database = await openDatabase(DATABASE_URL, console.error);
const hasAccount = await setMembership(database, address, action === 'grant');
await database.end();

if (hasAccount) {
    console.log(`${address} is now ${action === 'grant' ? 'a member' : 'a free account'}`);
} else {
    console.error(`No account has the address ${address}; an account is created at its first sign-in`);
    process.exitCode = 1;
}
