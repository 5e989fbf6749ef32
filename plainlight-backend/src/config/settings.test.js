import omit from 'lodash/omit.js';
import { readSettings, SETTINGS_SCHEMA } from './settings.js';

const REQUIRED_VARIABLES = {
    DATABASE_URL: 'postgres://127.0.0.1/plainlight',
    HOST: '127.0.0.1',
    PORT: '8080',
    TOKEN_SECRET: 's'.repeat(32),
    SMTP_URL: 'smtp://127.0.0.1:25',
    MAIL_FROM: 'codes@plainlight.test',
    MODEL_URL: 'http://127.0.0.1:11434/v1',
    MODEL_NAME: 'vision',
};

test('the required variables are sufficient', () => {
    expect(readSettings(SETTINGS_SCHEMA, REQUIRED_VARIABLES).PORT).toBe(8080);
});

test.each(Object.keys(REQUIRED_VARIABLES))('a missing %s is named', (name) => {
    expect(() => readSettings(SETTINGS_SCHEMA, omit(REQUIRED_VARIABLES, name))).toThrow(`${name} is not set`);
});

test.each([
    ['TOKEN_SECRET', 'short'],
    ['PORT', 'http'],
    ['MODEL_URL', 'localhost:11434'],
    ['MODEL_REQUEST_FIELDS', '{max_tokens: null}'],
    ['MODEL_REQUEST_FIELDS', '[]'],
    ['MODEL_REQUEST_FIELDS', '{"stream": true}'],
])('an invalid %s is named', (name, value) => {
    expect(() => readSettings(SETTINGS_SCHEMA, { ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name} is invalid`);
});
