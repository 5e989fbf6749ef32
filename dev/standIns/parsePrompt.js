// Word matching that stands in for a model's understanding of an English prompt.

const NEGATION_PATTERN = /\b(don't|do not|never|not|no|without|avoid|keep|keeping|leave|leaving)\b/;
const CLAUSE_BOUNDARY_PATTERN =
    /[.;!?]|, (?=an? |\w+ (?:the|an?|it|her|his) )|\b(?:and|but|then|while)\b|(?=\b(?:without|don't)\b)/;
const NOUN_PHRASE_START_PATTERN = /^(an?|the|some) /;

// Nouns that name a quality of the picture. Any other noun is taken to name a thing in it.
const TONAL_NOUN_PATTERN = new RegExp(
    `^(${[
        'exposure|brightness|darkness|contrast|highlight|shadow|midtone|light|lighting|glow|glare|shine|balance|level',
        'colou?r|tone|tint|hue|cast|tinge|shade|warmth|coolness|temperature|saturation|vibranc[ey]|redness|sepia|palette',
        'red|orange|yellow|gold|golden|amber|green|teal|cyan|aqua|blue|purple|magenta|pink|brown|black|white|gr[ae]y',
        'texture|clarity|detail|definition|sharpness|sharpening|softness|grain|noise|haze|mist|fog|vignett(e|ing)|fade',
        'look|feel|mood|vibe|style|atmosphere|drama|depth|punch|pop|life|emphasis|focus|effect|filter|edit|grade|curve',
        'gradient|mask|warm(er)?|cool(er)?|dark(er)?|bright(er)?|lighter|bluer|deeper|moody|dramatic|vivid|monochrome',
    ].join('|')})s?$`,
);
const PREPOSITION_PATTERN =
    / (?:to|into|in|on|onto|at|from|for|with|by|over|above|behind|beside|around|near|next|so)\b/;
const TRAILING_ADVERB_PATTERN = /,? (please|too|back|here|there|slightly|completely|a (little|bit|touch))$/;

const ADD_OR_REMOVE_PATTERN =
    /\b(?:add|insert|put|draw|paint|generate|remove|erase|delete|get rid of|(?:take|cut|edit) (?:out|away)) (.+)/;
const TAKE_OUT_PATTERN = /\btake (.+) out\b/;
const REPLACE_PATTERN = /\b(?:replace|swap|switch|change|turn) (.+?) (?:with|for|by|to|into) (.+)/;
const OTHER_CONTENT_PATTERNS = [
    /\b(replace|swap|swap out|change) (the |this |that )?(\w+ ){0,2}(sky|background|backdrop|face)$/,
    /\b(new|different|another) (sky|background|backdrop)$/,
    /\b(sky|background|face) (replacement|swap)\b/,
    /\bmake .+ (disappear|vanish|smile|taller|thinner|slimmer|younger)\b/,
];

/** Returns the lowercase clauses of `prompt` that ask for something. One that starts with a noun gets the last verb. */
function listRequests(prompt) {
    const text = prompt.toLowerCase().replace(/’/g, "'").replace(/\s+/g, ' ');
    const clauses = [];
    for (const clause of text.split(CLAUSE_BOUNDARY_PATTERN).map((part) => part.trim())) {
        const verb = NOUN_PHRASE_START_PATTERN.test(clause) && clauses.at(-1)?.split(' ')[0];
        clauses.push(verb ? `${verb} ${clause}` : clause);
    }
    return clauses.filter((clause) => !NEGATION_PATTERN.test(clause));
}

// The head of an English noun phrase is its last word before a preposition. "A touch of warmth" has two.
function isTonalPhrase(phrase) {
    const [nounPhrase] = phrase.replace(TRAILING_ADVERB_PATTERN, '').split(PREPOSITION_PATTERN);
    return nounPhrase.split(' of ').some((part) => TONAL_NOUN_PATTERN.test(part.split(/[ -]/).at(-1)));
}

function isContentRequest(clause) {
    const addedOrRemoved = (clause.match(ADD_OR_REMOVE_PATTERN) ?? clause.match(TAKE_OUT_PATTERN))?.[1];
    const replacement = clause.match(REPLACE_PATTERN)?.[2];
    const object = addedOrRemoved ?? replacement;
    return object ? !isTonalPhrase(object) : OTHER_CONTENT_PATTERNS.some((pattern) => pattern.test(clause));
}

module.exports = { isContentRequest, listRequests };
