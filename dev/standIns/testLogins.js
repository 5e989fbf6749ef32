const TEST_LOGINS = { free: 'free@plainlight.test', member: 'member@plainlight.test' };

module.exports = { TEST_LOGINS };
