import axios from 'axios';

// Ample for a plan with a model's reasoning. A longer response is dropped as it arrives.
const MAX_RESPONSE_BYTE_COUNT = 1_000_000;

/**
 * POSTs `body` to an outside service, and resolves to the parsed response, or to its text if it is not JSON. Any
 * status but 2xx rejects, a redirect included. The error's `message` holds nothing of either body.
 */
export async function postJson(url, body, { bearerToken, signal }) {
    const response = await axios.post(url, body, {
        headers: bearerToken ? { authorization: `Bearer ${bearerToken}` } : {},
        maxContentLength: MAX_RESPONSE_BYTE_COUNT,
        maxRedirects: 0,
        proxy: false,
        signal,
    });
    return response.data;
}
