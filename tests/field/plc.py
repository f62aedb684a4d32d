"""A choke PLC on pymodbus 3.0, which shares no code with the driver. Usage: plc.py highFirst|lowFirst

It holds pressures as floats in bar, spread over three tables. It prints its port, then each setpoint
written to it as pymodbus decodes it.
"""
import asyncio
import sys

from pymodbus.constants import Endian
from pymodbus.datastore import ModbusSequentialDataBlock, ModbusServerContext, ModbusSlaveContext
from pymodbus.payload import BinaryPayloadBuilder, BinaryPayloadDecoder
from pymodbus.server.async_io import ModbusTcpServer

ORDER = dict(byteorder=Endian.Big, wordorder=Endian.Big if sys.argv[1] == "highFirst" else Endian.Little)
START_BAR = 28.427


def encode(value):
    builder = BinaryPayloadBuilder(**ORDER)
    builder.add_32bit_float(value)
    return builder.to_registers()


inputs = ModbusSequentialDataBlock(200, encode(START_BAR) + [375])


class Setpoint(ModbusSequentialDataBlock):
    def setValues(self, address, values):
        super().setValues(address, values)
        inputs.setValues(200, values)
        print(BinaryPayloadDecoder.fromRegisters(values, **ORDER).decode_32bit_float(), flush=True)


async def main():
    device = ModbusSlaveContext(
        hr=Setpoint(100, encode(START_BAR)), ir=inputs, co=ModbusSequentialDataBlock(5, [True]), zero_mode=True
    )
    server = ModbusTcpServer(ModbusServerContext(slaves={7: device}, single=False), address=("127.0.0.1", 0))
    serving = asyncio.create_task(server.serve_forever())
    await server.serving
    print(server.server.sockets[0].getsockname()[1], flush=True)
    await serving


asyncio.run(main())
