// A namespace is `{uri, prefix}`, where `prefix` is the customary one. A document may declare another.
import { XMLBuilder, XMLParser } from 'fast-xml-parser';
import castArray from 'lodash/castArray';
import sortBy from 'lodash/sortBy';

const RDF_URI = 'http://www.w3.org/1999/02/22-rdf-syntax-ns#';
// XML 1.0 cannot hold these, even escaped.
const INVALID_CHARACTERS = /[\0-\x08\x0B\x0C\x0E-\x1F\uFFFE\uFFFF]/g;

// Without an attribute prefix, XMP's attribute style and element style parse to the same object.
const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    htmlEntities: true,
});
const builder = new XMLBuilder({
    ignoreAttributes: false,
    attributeNamePrefix: '@',
    format: true,
    suppressEmptyNode: true,
    // By default an attribute whose value is "true" loses that value, which is not XML.
    suppressBooleanAttributes: false,
});

/** Returns the document that `readXmpProperties` takes. Throws if `text` is not well-formed XML. */
export function parseXmp(text) {
    const root = parser.parse(text, true);
    const wrapper = root['x:xmpmeta'] ?? root['x:xapmeta'] ?? root;
    const rdf = wrapper['rdf:RDF'];
    return castArray(rdf?.['rdf:Description'] ?? []).map((description) => ({ ...wrapper, ...rdf, ...description }));
}

/** Returns each `rdf:RDF` element in `text`, which may hold several packets among other data. */
function extractXmpPackets(text) {
    const parts = text.split('</rdf:RDF>').slice(0, -1);
    const packets = parts.filter((part) => part.includes('<rdf:RDF'));
    return packets.map((part) =>
        `${part.slice(part.lastIndexOf('<rdf:RDF'))}</rdf:RDF>`.replace(INVALID_CHARACTERS, ''),
    );
}

/** Parses the packets in `text` as one document, and leaves out any that is malformed. */
export function parseXmpPackets(text) {
    return extractXmpPackets(text).flatMap((packet) => {
        try {
            return parseXmp(packet);
        } catch {
            return [];
        }
    });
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
        const items = sortBy(castArray(list['rdf:li'] ?? []), (item) => item['xml:lang'] !== 'x-default');
        return items.map((item) => convertValue(item, prefix));
    }
    return value['#text'] ?? convertFields(value['rdf:Description'] ?? value, prefix);
}

function convertFields(element, prefix) {
    const fields = Object.entries(element).filter(([name]) => name.startsWith(`${prefix}:`));
    return Object.fromEntries(
        fields.map(([name, value]) => [name.slice(prefix.length + 1), convertValue(value, prefix)]),
    );
}

/** Returns the top-level properties of a namespace, by name. Of a text in several languages, the default is first. */
export function readXmpProperties(xmp, { uri, prefix }) {
    const propertyGroups = xmp.map((description) => {
        const declaration = Object.keys(description).find(
            (name) => name.startsWith('xmlns:') && description[name] === uri,
        );
        return convertFields(description, declaration?.slice('xmlns:'.length) ?? prefix);
    });
    return Object.assign({}, ...propertyGroups);
}

/** Returns an `rdf:Description` element. A name in `properties` that starts with `@` is written as an attribute. */
export function formatXmpDescription(namespaces, properties) {
    const declarations = Object.fromEntries(namespaces.map(({ uri, prefix }) => [`@xmlns:${prefix}`, uri]));
    const element = builder.build({ 'rdf:Description': { '@rdf:about': '', ...declarations, ...properties } });
    return element.replace(INVALID_CHARACTERS, '');
}

export function formatXmp(descriptionText) {
    return `<x:xmpmeta xmlns:x="adobe:ns:meta/">\n<rdf:RDF xmlns:rdf="${RDF_URI}">\n${descriptionText}</rdf:RDF>\n</x:xmpmeta>\n`;
}

/** Returns a document in the wrapper that it has inside a photo file. */
export function formatXmpPacket(descriptionText) {
    return `<?xpacket begin="\uFEFF" id="W5M0MpCehiHzreSzNTczkc9d"?>\n${formatXmp(descriptionText)}<?xpacket end="w"?>`;
}

/** Returns the value of a property that XMP defines as a text in alternative languages. */
export function createLanguageAlternative(text) {
    return { 'rdf:Alt': { 'rdf:li': { '@xml:lang': 'x-default', '#text': text } } };
}
