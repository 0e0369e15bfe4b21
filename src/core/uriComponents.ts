// React Native's URL and URLSearchParams are incomplete, and services issue URIs that a strict
// parser misreads: labels with an unescaped `?`, `#` or `%`, and HTML-escaped separators.

/** The `?` that precedes a parameter. An earlier one belongs to the path. */
const QUERY_START = /\?(?=\s*[^?=:@\s]+=)/;
const HTML_ESCAPED_AMPERSANDS = /&(?:amp;)+/gi;
/** One percent-encoded UTF-8 sequence, of one to four bytes (RFC 3629, section 3). */
const ENCODED_CHARACTERS =
  /%[0-7][\da-f]|%[cd][\da-f]%[89ab][\da-f]|%e[\da-f](?:%[89ab][\da-f]){2}|%f[0-7](?:%[89ab][\da-f]){3}/gi;

export interface QueryParameter {
  /** In lower case and without white space. */
  name: string;
  value: string;
  /** The whole decoded text between two `&`. */
  text: string;
}

export interface UriComponents {
  /** The text before the query, still percent-encoded. */
  path: string;
  parameters: QueryParameter[];
}

/** Percent-decodes `text` once, and keeps each escape that is not valid UTF-8. */
export function decodePercentEscapes(text: string): string {
  return text.replace(ENCODED_CHARACTERS, (sequence) => {
    try {
      return decodeURIComponent(sequence);
    } catch {
      // The sequence is overlong, a surrogate or above U+10FFFF.
      return sequence;
    }
  });
}

/** Splits `text` around the first match of `separator`, or returns `null` if there is none. */
export function splitOnce(text: string, separator: RegExp): [string, string] | null {
  const match = separator.exec(text);
  return match && [text.slice(0, match.index), text.slice(match.index + match[0].length)];
}

function decodeQueryText(text: string): string {
  return decodePercentEscapes(text.replace(/\+/g, ' '));
}

function parseParameter(encodedText: string): QueryParameter {
  const [name, value] = splitOnce(encodedText, /=/) ?? [encodedText, ''];
  return {
    name: decodeQueryText(name).replace(/\s/g, '').toLowerCase(),
    value: decodeQueryText(value),
    text: decodeQueryText(encodedText),
  };
}

/** Splits the text after `scheme://` into its path and its parameters. There is no fragment. */
export function parseUriComponents(text: string): UriComponents {
  const unescapedText = text.replace(HTML_ESCAPED_AMPERSANDS, '&');
  const [path, query] = splitOnce(unescapedText, QUERY_START) ?? [unescapedText, null];
  return { path, parameters: query?.split('&').map(parseParameter) ?? [] };
}
