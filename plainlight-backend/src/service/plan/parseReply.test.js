import { parseReply } from './parseReply.js';

const REQUEST = { kind: 'describe', prompt: 'warm' };
const SUGGESTION = { plan: { temperature: 20 }, rationale: 'Warmer.' };
const REPLY = JSON.stringify(SUGGESTION);

test.each([
    ['a code fence', `\`\`\`json\n${REPLY}\n\`\`\``],
    ['a think block', `<think>Perhaps {"plan": {"tint": 5}}?</think>${REPLY}`],
    ['prose', `Here is the plan: ${REPLY} Enjoy!`],
])('%s around the object is ignored', (name, text) => {
    expect(parseReply(text, REQUEST)).toEqual(SUGGESTION);
});

test.each([
    '',
    '{"plan": {"tint": 5',
    '{"plan": [1]}',
    '{"rationale": "Warmer."}',
    '{"plan": {}}',
    '{"plan": {"sky": 1}, "rationale": "Bluer."}',
])('%j is unreadable', (text) => {
    expect(() => parseReply(text, REQUEST)).toThrow(expect.objectContaining({ code: 'unreadable-plan' }));
});

test('an imitation accepts an empty plan', () => {
    expect(parseReply('{"plan": {}}', { kind: 'imitate' }).plan).toEqual({});
});

test('a long rationale is truncated', () => {
    const text = JSON.stringify({ ...SUGGESTION, rationale: 'word '.repeat(500) });
    expect(parseReply(text, REQUEST).rationale.length).toBeLessThanOrEqual(300);
});

test('a content change that the model reports adds the note', () => {
    const text = JSON.stringify({ ...SUGGESTION, contentChangeRequested: true });
    expect(parseReply(text, REQUEST).rationale).toBe("Content changes aren't supported. Warmer.");
});

test('a reply whose only change is an unusable mask is unreadable', () => {
    const text = JSON.stringify({ plan: {}, masks: [{ name: 'Sky', params: { exposure: -1 } }], rationale: 'Darker.' });
    expect(() => parseReply(text, { ...REQUEST, masks: [] })).toThrow(
        expect.objectContaining({ code: 'unreadable-plan' }),
    );
});
