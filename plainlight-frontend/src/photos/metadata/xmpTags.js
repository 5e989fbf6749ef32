import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { encodeText, readText } from '../../utilities/bytes';
import {
    createLanguageAlternative,
    formatXmpDescription,
    formatXmpPacket,
    parseXmpPackets,
    readXmpProperties,
} from '../../utilities/xmp';

const NAMESPACES = mapValues(
    {
        aux: 'http://ns.adobe.com/exif/1.0/aux/',
        dc: 'http://purl.org/dc/elements/1.1/',
        exif: 'http://ns.adobe.com/exif/1.0/',
        exifEX: 'http://cipa.jp/exif/1.0/',
        Iptc4xmpCore: 'http://iptc.org/std/Iptc4xmpCore/1.0/xmlns/',
        photoshop: 'http://ns.adobe.com/photoshop/1.0/',
        tiff: 'http://ns.adobe.com/tiff/1.0/',
        xmp: 'http://ns.adobe.com/xap/1.0/',
    },
    (uri, prefix) => ({ uri, prefix }),
);
// Parsing a longer packet would stall a phone for seconds.
const MAX_READ_LENGTH = 2e6;
// A JPEG segment holds 65,504 bytes of XMP, some of which an HDR photo needs to declare its gain map.
const MAX_WRITTEN_LENGTH = 64_000;

/** Returns the properties of each of NAMESPACES, by its customary prefix. */
export function readXmpTags(xmpBytes) {
    const xmp = xmpBytes ? parseXmpPackets(readText(xmpBytes, 0, MAX_READ_LENGTH)) : [];
    return mapValues(NAMESPACES, (namespace) => readXmpProperties(xmp, namespace));
}

/** `maxLength` limits the length of each text and the number of keywords. */
function listProperties({ artist, copyright, title, caption, keywords, rating, place = {} }, maxLength) {
    const truncate = (text) => text?.slice(0, maxLength);
    const createText = (text) => text && createLanguageAlternative(truncate(text));
    return pickBy({
        'dc:creator': artist && { 'rdf:Seq': { 'rdf:li': truncate(artist).split('; ') } },
        'dc:rights': createText(copyright),
        'dc:title': createText(title),
        'dc:description': createText(caption),
        'dc:subject': keywords && { 'rdf:Bag': { 'rdf:li': keywords.slice(0, maxLength).map(truncate) } },
        'xmp:Rating': rating,
        'Iptc4xmpCore:Location': truncate(place.sublocation),
        'photoshop:City': truncate(place.city),
        'photoshop:State': truncate(place.state),
        'photoshop:Country': truncate(place.country),
    });
}

/** Encodes the credit and description among the `exif` fields of a Photo. Returns undefined if there are none. */
export function encodeXmpTags(exif, maxLength = MAX_WRITTEN_LENGTH) {
    const properties = listProperties(exif, maxLength);
    const namespaces = Object.keys(properties).map((name) => NAMESPACES[name.split(':')[0]]);
    if (namespaces.length === 0) {
        return undefined;
    }
    const bytes = encodeText(formatXmpPacket(formatXmpDescription(namespaces, properties)));
    return bytes.length <= MAX_WRITTEN_LENGTH ? bytes : encodeXmpTags(exif, Math.floor(maxLength / 2));
}
