const { getCannedSuggestion } = require('../standIns/cannedPlans');

/** Returns the text of a canned model reply to the chat `messages` that the backend builds. */
function buildCannedReply(messages) {
    const { task, look, currentParams, currentMasks } = JSON.parse(messages.at(-1).content.at(-1).text);
    return JSON.stringify(
        getCannedSuggestion({ kind: task, prompt: look, params: currentParams, masks: currentMasks }),
    );
}

const cannedModel = { completeChat: async ({ messages }) => buildCannedReply(messages) };

module.exports = { buildCannedReply, cannedModel };
