import { type MouseEvent, type ReactElement, type ReactNode, useEffect, useRef } from 'react';

export interface SystemAction {
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

interface SystemDialogProps {
  variant: 'alert' | 'sheet';
  title: string;
  message?: string;
  actions: SystemAction[];
  /** Escape also presses it. */
  cancelAction: SystemAction;
  children?: ReactNode;
}

function renderButton(
  { label, onPress, isDestructive }: SystemAction,
  className = '',
): ReactElement {
  return (
    <button
      key={label}
      className={`action ${isDestructive ? 'destructive' : className}`}
      onClick={onPress}
    >
      {label}
    </button>
  );
}

export function SystemDialog(props: SystemDialogProps): ReactElement {
  const { variant, title, message, actions, cancelAction, children } = props;
  const dialogRef = useRef<HTMLDivElement>(null);
  const hasPointerDown = useRef(false);
  const cancelButton = renderButton(cancelAction, 'cancel');

  useEffect(() => dialogRef.current?.focus(), []);

  /** The long press that opens a menu ends with a click on the action under the finger. */
  function cancelStaleClick(event: MouseEvent): void {
    const isKeyboardClick = event.detail === 0;
    if (!isKeyboardClick && !hasPointerDown.current) event.stopPropagation();
  }

  return (
    <div
      className="backdrop"
      onPointerDown={() => {
        hasPointerDown.current = true;
      }}
      onClickCapture={cancelStaleClick}
    >
      <div
        ref={dialogRef}
        className={`dialog ${variant}`}
        role={variant === 'alert' ? 'alertdialog' : 'dialog'}
        aria-modal
        aria-label={title}
        tabIndex={-1}
        onKeyDown={({ key }) => {
          if (key === 'Escape') cancelAction.onPress();
        }}
      >
        <section>
          <header>
            <h2>{title}</h2>
            {message !== undefined && <p>{message}</p>}
            {children}
          </header>
          <div className="actions">
            {actions.map((action) => renderButton(action))}
            {variant === 'alert' && cancelButton}
          </div>
        </section>
        {variant === 'sheet' && <section>{cancelButton}</section>}
      </div>
    </div>
  );
}
