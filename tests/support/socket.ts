import { once } from 'node:events';
import { WebSocket } from 'ws';

/** A bare socket to the server that keeps what it is sent. */
export async function openSocket(url, options = {}) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/socket`, options);
  const unread = [];
  socket.on('message', (data) => unread.push(JSON.parse(data.toString())));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  const send = (message) => socket.send(JSON.stringify(message));

  /** Takes the oldest unread message of a type, waiting for one if need be. */
  async function next(type, matches = () => true) {
    for (;;) {
      const index = unread.findIndex((message) => message.type === type && matches(message));
      if (index >= 0) return unread.splice(index, 1)[0];
      await once(socket, 'message');
    }
  }

  return {
    socket,
    unread,
    send,
    next,
    /** Resolves to the close code. */
    closed,
    follow(wellId) {
      send({ type: 'follow', wellId });
      return next('following', (message) => message.wellId === wellId);
    },
  };
}

/** A socket signed in as one of the test server's members. */
export async function connectAs(url, member) {
  const client = await openSocket(url);
  client.send({ type: 'hello', token: member.tokens.accessToken });
  await client.next('ready');
  return client;
}
