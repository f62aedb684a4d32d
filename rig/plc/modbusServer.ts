import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';

const HEADER_BYTES = 7;
const MAX_FRAME_BYTES = 260;
const MAX_READ_WORDS = 125;
const READ_HOLDING = 3;
const READ_INPUT = 4;
const WRITE_HOLDING = 16;
const EXCEPTION_FLAG = 0x80;
const ILLEGAL_FUNCTION = 1;
const ILLEGAL_ADDRESS = 2;
const ILLEGAL_VALUE = 3;

export interface ModbusDevice {
  /** Every register, two bytes each, from address 0. */
  readImage(): Buffer;
  /** False if those registers cannot be written. */
  write(address: number, bytes: Buffer): boolean;
  /** False while the device takes requests in but its answers get lost. */
  isAnswering(isWrite: boolean): boolean;
}

export interface ModbusServer {
  port: number;
  dropConnections(): void;
  close(): Promise<void>;
}

function answerRequest(device: ModbusDevice, pdu: Buffer): Buffer {
  const code = pdu.readUInt8(0);
  const refuse = (exception: number): Buffer => Buffer.from([code | EXCEPTION_FLAG, exception]);
  if (![READ_HOLDING, READ_INPUT, WRITE_HOLDING].includes(code)) return refuse(ILLEGAL_FUNCTION);
  if (pdu.length < 5) return refuse(ILLEGAL_VALUE);
  const address = pdu.readUInt16BE(1);
  const count = pdu.readUInt16BE(3);
  if (count < 1 || count > MAX_READ_WORDS) return refuse(ILLEGAL_VALUE);

  if (code === WRITE_HOLDING) {
    const bytes = pdu.subarray(6);
    if (bytes.length !== count * 2) return refuse(ILLEGAL_VALUE);
    return device.write(address, bytes) ? pdu.subarray(0, 5) : refuse(ILLEGAL_ADDRESS);
  }
  const bytes = device.readImage().subarray(address * 2, (address + count) * 2);
  if (bytes.length !== count * 2) return refuse(ILLEGAL_ADDRESS);
  return Buffer.concat([Buffer.from([code, bytes.length]), bytes]);
}

function serveConnection(device: ModbusDevice, socket: Socket): void {
  let received = Buffer.alloc(0);
  socket.on('error', () => socket.destroy());
  socket.on('data', (chunk: Buffer) => {
    received = Buffer.concat([received, chunk]);
    while (received.length > HEADER_BYTES) {
      // The length field counts the unit id, which is the header's last byte.
      const frameBytes = HEADER_BYTES - 1 + received.readUInt16BE(4);
      const isModbus = received.readUInt16BE(2) === 0;
      if (!isModbus || frameBytes <= HEADER_BYTES || frameBytes > MAX_FRAME_BYTES) {
        socket.destroy();
        return;
      }
      if (received.length < frameBytes) return;
      const header = Buffer.from(received.subarray(0, HEADER_BYTES));
      const pdu = received.subarray(HEADER_BYTES, frameBytes);
      received = received.subarray(frameBytes);
      const answer = answerRequest(device, pdu);
      header.writeUInt16BE(answer.length + 1, 4);
      if (device.isAnswering(pdu[0] === WRITE_HOLDING)) socket.write(Buffer.concat([header, answer]));
    }
  });
}

/** Written from the Modbus specification, so that it shares no code with the client that it stands opposite. */
export async function startModbusServer(
  device: ModbusDevice,
  host: string,
  port: number,
): Promise<ModbusServer> {
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    serveConnection(device, socket);
  });
  await once(server.listen(port, host), 'listening');

  const dropConnections = (): void => sockets.forEach((socket) => socket.destroy());
  return {
    port: (server.address() as AddressInfo).port,
    dropConnections,
    async close() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
