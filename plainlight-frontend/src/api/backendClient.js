import { create as createAxios } from 'axios';
import { throwIfAborted } from '../utilities/abort';
import { createAiError } from './aiErrors';
import { pickQuota } from './quota';

const DEFAULT_TIMEOUT_MS = 20_000;

function addBearerHeader(config) {
    if (config.token) {
        config.headers.Authorization = `Bearer ${config.token}`;
    }
    return config;
}

function throwAiError({ config, response }) {
    throwIfAborted(config?.signal);
    if (!response) {
        throw createAiError('offline');
    }
    throw createAiError(response.data?.code, pickQuota(response.data));
}

/** Returns an axios instance that sends a request's `token` option as the bearer header. */
export function createBackendClient(baseURL) {
    const client = createAxios({ baseURL, timeout: DEFAULT_TIMEOUT_MS });
    client.interceptors.request.use(addBearerHeader);
    client.interceptors.response.use((response) => response.data, throwAiError);
    return client;
}
