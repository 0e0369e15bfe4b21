import { MAX_NAME_LENGTH } from '../core/entry';
import { MAX_ACCOUNT_NAME_LENGTH, type LabelErrors } from '../core/entryForm';
import type { ScanError } from '../core/scannedEntry';

/** Every reason to reject a secret, a link, a QR code or a picture. */
export interface RejectedInput {
  code: ScanError['code'] | 'emptyClipboard' | 'unreadableImage';
  character?: string;
}

export interface InputMessage {
  title: string;
  hint?: string;
}

const INPUT_MESSAGES: Record<RejectedInput['code'], InputMessage> = {
  missingSecret: {
    title: 'The secret is missing',
    hint: 'Websites show it beside the QR code, often as a “setup key”.',
  },
  invalidSecret: { title: 'A secret has only the letters A–Z and the digits 2–7' },
  extraWords: {
    title: 'There is other text around the secret',
    hint: 'Remove it, so that only the secret or its link is left.',
  },
  secretTooShort: {
    title: 'This secret is too short',
    hint: 'It needs at least 16 characters. Check that you have all of it.',
  },
  inputTooLong: {
    title: 'This text is too long',
    hint: 'Use only the secret or its link, up to 4,096 characters.',
  },
  emptyClipboard: {
    title: 'Nothing to paste',
    hint: 'Copy the secret first, and allow pasting if you are asked.',
  },
  notOtpauth: {
    title: 'Not an authenticator QR code',
    hint: 'Use the QR code or secret from the website’s two-step verification settings.',
  },
  proprietaryEnrollment: {
    title: 'Not an authenticator QR code',
    hint: 'This one works only in its maker’s own app. On the website, choose the option for another authenticator app.',
  },
  unsupportedParameters: { title: 'Only standard 30-second 6-digit TOTP codes are supported' },
  bulkImport: {
    title: 'Import is not supported',
    hint: 'Add your accounts one at a time, each with its own QR code or secret.',
  },
  noQrCode: {
    title: 'No QR code in this picture',
    hint: 'Choose a picture that shows the whole code clearly.',
  },
  severalCodes: {
    title: 'More than one authenticator QR code',
    hint: 'Move closer or crop the picture so that only one shows.',
  },
  unreadableImage: { title: 'Couldn’t open this picture', hint: 'Try another one.' },
};

export function getInputMessage({ code, character }: RejectedInput): InputMessage {
  const message = INPUT_MESSAGES[code];
  return character === undefined ? message : { ...message, hint: `Check the “${character}”.` };
}

export const LABEL_MESSAGES: Record<NonNullable<LabelErrors[keyof LabelErrors]>, InputMessage> = {
  missingName: { title: 'Enter a name, such as the website or app' },
  containsSecret: { title: 'This link contains a secret', hint: 'Add it as a new entry instead.' },
  nameTooLong: { title: `A name can have up to ${MAX_NAME_LENGTH} characters` },
  accountNameTooLong: { title: `An account can have up to ${MAX_ACCOUNT_NAME_LENGTH} characters` },
};
