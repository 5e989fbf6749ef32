import { XMLParser } from 'fast-xml-parser';
import castArray from 'lodash/castArray';
import { UserError } from '../../utilities/UserError';
import { CAMERA_RAW_NAMESPACE } from './settingNames';

// Without an attribute prefix, XMP's attribute style and element style parse to the same object.
const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    htmlEntities: true,
});

function parseXml(text) {
    if (!text.startsWith('<')) {
        throw new UserError("This isn't an .xmp preset. Export it from Lightroom as .xmp.");
    }
    try {
        return parser.parse(text, true);
    } catch (cause) {
        throw new UserError('This file is damaged or cut off.', { cause });
    }
}

function findCameraRawPrefix(elements) {
    const attributes = Object.entries(Object.assign({}, ...elements));
    const declaration = attributes.find(([name, value]) => name.startsWith('xmlns:') && value === CAMERA_RAW_NAMESPACE);
    return declaration && `${declaration[0].slice('xmlns:'.length)}:`;
}

/** Converts an RDF value to a string, an array, or an object of the fields that have `prefix`. */
function convertValue(value, prefix) {
    if (typeof value === 'string') {
        return value;
    }
    if (Array.isArray(value)) {
        return convertValue(value[value.length - 1], prefix);
    }
    const list = value['rdf:Seq'] ?? value['rdf:Alt'] ?? value['rdf:Bag'];
    if (list !== undefined) {
        return castArray(list['rdf:li'] ?? []).map((item) => convertValue(item, prefix));
    }
    return value['#text'] ?? convertFields(value['rdf:Description'] ?? value, prefix);
}

function convertFields(element, prefix) {
    const fields = Object.entries(element).filter(([name]) => name.startsWith(prefix));
    return Object.fromEntries(fields.map(([name, value]) => [name.slice(prefix.length), convertValue(value, prefix)]));
}

/** Returns the top-level Camera Raw settings of an XMP document, by name. Masks and profiles stay nested. */
export function readCameraRawSettings(text) {
    const root = parseXml(text);
    const wrapper = root['x:xmpmeta'] ?? root['x:xapmeta'] ?? root;
    const rdf = wrapper['rdf:RDF'];
    const settingGroups = castArray(rdf?.['rdf:Description'] ?? []).map((description) => {
        const prefix = findCameraRawPrefix([wrapper, rdf, description]);
        return prefix ? convertFields(description, prefix) : {};
    });
    return Object.assign({}, ...settingGroups);
}
