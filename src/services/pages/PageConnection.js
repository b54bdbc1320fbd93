import EventEmitter from 'eventemitter3';

const REQUEST_TIMEOUT_MS = 2000;

/**
 * The app's end of a page's message channel; PageView drives it. It emits
 * "connected", "disconnected", "failed", and each message from the page under its `type`.
 */
export class PageConnection extends EventEmitter {
  postMessage = null;
  resolversByRequestId = new Map();
  lastRequestId = 0;

  get isConnected() {
    return this.postMessage !== null;
  }

  connect(postMessage) {
    this.disconnect();
    this.postMessage = postMessage;
    this.emit('connected');
  }

  disconnect() {
    if (this.isConnected) {
      this.postMessage = null;
      this.resolversByRequestId.forEach(resolve => resolve(null));
      this.emit('disconnected');
    }
  }

  /** A message that cannot be handled leaves the two sides out of step, so it ends the connection. */
  receiveMessage(message) {
    try {
      if (message.type === 'reply') {
        this.resolversByRequestId.get(message.requestId)?.(
          message.result ?? null,
        );
      } else if (this.isConnected) {
        this.emit(message.type, message);
      }
    } catch (error) {
      this.disconnect();
      this.emit('failed', error);
    }
  }

  /** Does nothing while the page is gone. */
  sendMessage(type, fields) {
    this.postMessage?.({type, ...fields});
  }

  /** Resolves with the page's reply, or with null if the page is gone or does not reply in time. */
  sendRequest(type, fields) {
    if (!this.isConnected) {
      return Promise.resolve(null);
    }
    const requestId = ++this.lastRequestId;
    return new Promise(resolve => {
      const finishRequest = result => {
        clearTimeout(timer);
        this.resolversByRequestId.delete(requestId);
        resolve(result);
      };
      const timer = setTimeout(() => finishRequest(null), REQUEST_TIMEOUT_MS);
      this.resolversByRequestId.set(requestId, finishRequest);
      this.sendMessage(type, {...fields, requestId});
    });
  }
}
