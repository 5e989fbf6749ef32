const ARTICLE = '(?:(?:an?|the|this|that|these|those|some|my|all) )?';
const ADJECTIVE = '(?:(?!(?:to|in|on|of|from|for) )[a-z]+ )?';
const BACKDROP = 'sky|background|backdrop';
const OBJECT =
    'object|person|people|man|woman|tourist|face|car|bird|dog|cat|tree|building|boat|moon|rainbow|cloud|' +
    'sign|wire|text|logo|watermark';
// "The sky's blue" and "the background color" name a tone, not content.
const NOT_A_TONE = "(?!['’]| (?:colou?r|tone|tint|hue|blue|contrast|detail|texture|brightness|exposure|noise|haze))";

const CONTENT_CHANGE_PATTERNS = [
    `(?:replace|swap|swap out|add|insert|put|remove|erase|delete) ${ARTICLE}${ADJECTIVE}(?:${BACKDROP}|${OBJECT})s?`,
    `(?:change ${ARTICLE}|new |different |another )(?:${BACKDROP})`,
    `(?:${BACKDROP}) (?:replacement|swap)`,
].map((pattern) => new RegExp(`\\b${pattern}\\b${NOT_A_TONE}`, 'i'));

/** Detects the common English requests for a content change, so that the note does not depend on the model alone. */
export function isContentChange(prompt) {
    const text = prompt.replace(/\s+/g, ' ');
    return CONTENT_CHANGE_PATTERNS.some((pattern) => pattern.test(text));
}
