import type { Observable } from '../../src/services/subscription';
import { createObservable } from './observable';

/** System UI that waits for the user: an alert, a sheet or a picker. */
export interface SystemPrompt<Request, Answer> {
  /** The topmost open request, or `null`. */
  openRequest: Observable<Request | null>;
  /** Every request of this launch, oldest first. */
  requests: readonly Request[];
  /** Answers the open request. Throws if there is none. */
  answer: (answer: Answer) => void;
  /** Gives every later request this answer, one microtask after it opens. */
  setAutomaticAnswer: (answer: Answer) => void;
  /** Keeps every later request open until `answer`. */
  hold: () => void;
  show: (request: Request) => Promise<Answer>;
  /** Closes the open requests without settling them. */
  dismiss: () => void;
}

interface SystemPromptOptions<Answer> {
  name: string;
  /** If absent, a request stays open. */
  automaticAnswer?: Answer;
  /** Called as a request opens. Returns the function to call when it closes. */
  onOpen?: () => () => void;
}

interface Presentation<Request, Answer> {
  request: Request;
  resolve: (answer: Answer) => void;
  onClose: (() => void) | undefined;
}

export function createSystemPrompt<Request, Answer>(
  options: SystemPromptOptions<Answer>,
): SystemPrompt<Request, Answer> {
  const openRequest = createObservable<Request | null>(null);
  const requests: Request[] = [];
  let presentations: Presentation<Request, Answer>[] = [];
  let { automaticAnswer } = options;

  function closePresentation(presentation: Presentation<Request, Answer>, answer?: Answer): void {
    if (!presentations.includes(presentation)) return;
    presentations = presentations.filter((other) => other !== presentation);
    if (answer !== undefined) presentation.resolve(answer);
    openRequest.setValue(presentations.at(-1)?.request ?? null);
    presentation.onClose?.();
  }

  return {
    openRequest,
    requests,
    answer(answer) {
      const presentation = presentations.at(-1);
      if (presentation === undefined) throw new Error(`Expected an open ${options.name}`);
      closePresentation(presentation, answer);
    },
    setAutomaticAnswer(answer) {
      automaticAnswer = answer;
    },
    hold() {
      automaticAnswer = undefined;
    },
    show: (request) =>
      new Promise((resolve) => {
        const presentation = { request, resolve, onClose: options.onOpen?.() };
        requests.push(request);
        presentations.push(presentation);
        openRequest.setValue(request);
        if (automaticAnswer === undefined) return;
        void Promise.resolve(automaticAnswer).then((answer) =>
          closePresentation(presentation, answer),
        );
      }),
    dismiss() {
      for (const presentation of presentations) closePresentation(presentation);
    },
  };
}
