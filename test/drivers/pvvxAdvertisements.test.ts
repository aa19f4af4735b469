import { parseHex } from "@/dev/simulator/byteEncoding";
import { decodeServiceData } from "@/services/bluetooth/drivers/pvvx/advertisementCodec";
import { decodeBthome } from "@/services/bluetooth/drivers/pvvx/bthomeCodec";
import { decodeAdvertisement } from "@/services/bluetooth/drivers/pvvx/recognition";
import { expandUuid } from "@/services/bluetooth/standardGatt";
import { createAdvertisement } from "@/test/drivers/driverFixtures";

const CUSTOM_PACKET = "3c2b1a38c1a4 12fd b112 540b 50 07 00";

function createServiceData(shortUuid: string, hex: string) {
  return { [expandUuid(shortUuid)]: parseHex(hex) };
}

describe("service 0x181A", () => {
  test.each([
    ["custom", CUSTOM_PACKET, 47.85],
    ["custom without flags", "3c2b1a38c1a4 12fd b112 540b 50 07", 47.85],
    ["atc1441", "a4c1381a2b3c ffb5 2f 50 0b54 07", 47],
  ])("the %s format has values and the MAC", (_format, hex, rh) => {
    expect(decodeServiceData(createServiceData("181a", hex))).toEqual({
      isEncrypted: false,
      measurement: { tempC: -7.5, rh },
      mac: "A4:C1:38:1A:2B:3C",
    });
  });

  test("a shorter packet is encrypted and has no values", () => {
    expect(
      decodeServiceData(createServiceData("181a", "0102030405060708090a0b")),
    ).toMatchObject({
      isEncrypted: true,
      measurement: { tempC: null, rh: null },
    });
  });
});

describe("BTHome", () => {
  test.each([
    ["hundredths", "40 0007 0150 0212fd 03b112", -7.5, 47.85],
    ["whole percent and tenths", "44 2e2f 45b5ff", -7.5, 47],
    ["whole degrees", "40 57f9", -7, null],
    ["steps of 0.35 °C", "40 583c", 21, null],
    ["no values in a voltage packet", "40 0008 0c540b 1001", null, null],
    ["values after a MAC", "42 3c2b1a38c1a4 0212fd", -7.5, null],
    [
      "values after objects of 3 and 4 bytes",
      "40 04010203 3e01020304 45b5ff",
      -7.5,
      null,
    ],
    ["values after a length-prefixed object", "40 5303020202 57f9", -7, null],
    ["the first of two temperatures", "40 0212fd 02e803", -7.5, null],
    ["nothing after an unknown id", "40 0212fd f7 03b112", -7.5, null],
    ["nothing from a truncated value", "40 0212fd 03b1", -7.5, null],
    ["nothing from an encrypted packet", "41 0212fd 03b112", null, null],
  ])("decodes %s", (_description, hex, tempC, rh) => {
    expect(decodeBthome(parseHex(hex))?.measurement).toEqual({ tempC, rh });
  });

  test("another version is ignored", () => {
    expect(decodeBthome(parseHex("20 0212fd"))).toBeNull();
  });
});

describe("recognition", () => {
  function recognizePacket(
    shortUuid: string,
    hex: string,
    localName: string | null,
  ) {
    return decodeAdvertisement(
      createAdvertisement({
        serviceData: createServiceData(shortUuid, hex),
        localName,
      }),
    );
  }

  test("an advertised MAC is the final serial", () => {
    expect(recognizePacket("181a", CUSTOM_PACKET, null)).toMatchObject({
      serial: "A4:C1:38:1A:2B:3C",
      isSerialProvisional: false,
    });
  });

  test("a default name yields the end of the MAC as a provisional serial", () => {
    expect(recognizePacket("fcd2", "40 0c540b", "MHO_1A2B3C")).toMatchObject({
      serial: "1A:2B:3C",
      isSerialProvisional: true,
    });
  });

  test("another maker's BTHome button is not a logger", () => {
    expect(
      recognizePacket("fcd2", "44 0007 0150 3a01", "Hall button"),
    ).toBeNull();
  });

  test.each([
    ["fcd2", "41 0102030405060708090a0b0c"],
    ["181a", "0102030405060708"],
  ])("an encrypted packet of service %s gets a notice", (shortUuid, hex) => {
    expect(recognizePacket(shortUuid, hex, "ATC_1A2B3C")?.notice).toContain(
      "turn encryption off",
    );
  });
});
