import { type ReactElement, useState } from 'react';

const SAMPLE_URI = 'otpauth://totp/Shop:ann?secret=JBSWY3DPEHPK3PXP&issuer=Shop';

interface QrTextFormProps {
  label: string;
  submitLabel: string;
  onSubmit: (text: string) => void;
}

/** Asks for the text of a simulated QR code. */
export function QrTextForm({ label, submitLabel, onSubmit }: QrTextFormProps): ReactElement {
  const [text, setText] = useState(SAMPLE_URI);
  return (
    <form
      className="text-form"
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit(text);
      }}
    >
      <label>
        {label}
        <input value={text} spellCheck={false} onChange={(event) => setText(event.target.value)} />
      </label>
      <button>{submitLabel}</button>
    </form>
  );
}
