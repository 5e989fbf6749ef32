/** POSTs `body` as JSON. A redirect is an error, so that neither `body` nor `bearerToken` reaches another address. */
export function postJson(url, body, { bearerToken, signal }) {
    return fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...(bearerToken && { authorization: `Bearer ${bearerToken}` }) },
        body: JSON.stringify(body),
        redirect: 'error',
        signal,
    });
}
