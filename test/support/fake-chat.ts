import { server } from './environment';
import { buildMatch, buildMessage, buildPage, MY_USER_ID } from './fixtures';

const PAGE_SIZE = 50;

/** Serves one conversation from the in-memory server. A test changes `match` and `messages` directly. */
export class FakeChat {
  match = buildMatch();
  messages = [];

  constructor(messageCount = 1) {
    this.storeMessages(messageCount);
    server.handleRequest('getMatch', () => this.match);
    server.handleRequest('getMatchPage', ({ query }) => buildPage(query.kind === 'new' ? [] : [this.match]));
    server.handleRequest('getMessagePage', ({ query }) => this.getMessagePage(query));
    server.handleEvent('message:send', (request) => ({ message: this.storeOwnMessage(request) }));
  }

  updateMatch(fields) {
    this.match = { ...this.match, ...fields };
    return this.match;
  }

  /** Emits no event, as when the event is lost. */
  storeMessage(fields = {}) {
    const message = buildMessage(this.match, this.match.lastSequence + 1, fields);
    this.messages.push(message);
    this.updateMatch({
      lastMessage: message,
      lastSequence: message.sequence,
      lastMessageAt: message.createdAt,
    });
    return message;
  }

  storeMessages(messageCount) {
    return Array.from({ length: messageCount }, () => this.storeMessage());
  }

  storeOwnMessage({ clientId, body }) {
    const storedMessage = this.messages.find((message) => message.clientId === clientId);
    return storedMessage ?? this.storeMessage({ clientId, body, senderId: MY_USER_ID });
  }

  getMessagePage({ cursor, afterSequence, beforeSequence = Infinity }) {
    const messages = afterSequence
      ? this.messages.filter(({ sequence }) => sequence > Number(cursor ?? afterSequence))
      : this.messages.filter(({ sequence }) => sequence < Number(beforeSequence)).reverse();
    const items = messages.slice(0, PAGE_SIZE);
    return buildPage(items, messages.length > PAGE_SIZE ? String(items.at(-1).sequence) : null);
  }
}
