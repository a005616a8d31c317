import { useEffect, useRef, type FormEvent, type ReactNode } from 'react';

import { useDialogQueue } from './systemDialogs';

export function SystemDialogHost(): ReactNode {
  const dialog = useDialogQueue((queue) => queue[0]);
  const elementRef = useRef<HTMLDialogElement>(null);
  useEffect(() => elementRef.current?.showModal(), [dialog]);
  if (!dialog) return null;

  function submitAnswer(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    const values = new FormData(event.currentTarget, (event.nativeEvent as SubmitEvent).submitter);
    dialog?.closeDialog(String(values.get('answer')), values.getAll('selectedId').map(String));
  }

  return (
    <dialog
      ref={elementRef}
      className="system-dialog"
      data-testid="system-dialog"
      aria-label={dialog.title}
      onCancel={(event) => event.preventDefault()}
    >
      <form onSubmit={submitAnswer}>
        <h1>{dialog.title}</h1>
        {dialog.message && <p>{dialog.message}</p>}
        <div className="options">
          {dialog.options.map(({ id, imageUri, isSelected }) => (
            <label key={id}>
              <img src={imageUri} alt={id} loading="lazy" />
              <input type="checkbox" name="selectedId" value={id} defaultChecked={isSelected} />
            </label>
          ))}
        </div>
        {dialog.buttons.map(({ label, answer, isDestructive }) => (
          <button key={answer} name="answer" value={answer} data-destructive={isDestructive}>
            {label}
          </button>
        ))}
      </form>
    </dialog>
  );
}
