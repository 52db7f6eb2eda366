import type { Notifier } from '@/services/briefings/notifier';

/** Records what the app asks of it, and lets a test deliver. */
export class RecordingNotifier implements Notifier {
  calls = [];
  private handlers = new Set<() => void>();

  async register() {
    this.calls.push('register');
    return null;
  }

  onReceive(handler) {
    this.calls.push('onReceive');
    this.handlers.add(handler);
    return () => {
      this.calls.push('stop');
      this.handlers.delete(handler);
    };
  }

  emit() {
    this.handlers.forEach((handler) => handler());
  }
}
