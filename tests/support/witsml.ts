import { connectStore } from '../../server/witsml/client';
import { createLogReader } from '../../server/witsml/logReader';
import { orderReadings } from '../../server/witsml/table';
import { openTransport } from '../../server/witsml/transport';

/** Every reading of a store's log, through SOAP paging. */
export async function readWholeLog(feed, wellId = 'well') {
  const transport = openTransport(feed);
  try {
    const reader = createLogReader(await connectStore(transport), { ...feed, wellId, clockOffsetMs: 0 });
    const pages = [];
    for await (const { readings } of reader.readPages({ time: 0 })) pages.push(readings);
    return orderReadings(pages.flat());
  } finally {
    await transport.close();
  }
}
