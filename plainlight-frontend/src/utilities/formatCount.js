/** Returns text such as "1 photo" or "1,200 photos". */
export function formatCount(count, noun) {
    return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
