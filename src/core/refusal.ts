/** The app declines to do something. The message is translated, names the cause, and is shown as it is. */
export class Refusal extends Error {
  override name = 'Refusal';
}
