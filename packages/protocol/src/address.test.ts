import { expect, test } from "vitest";
import { serverAddressSchema } from "./address";

test.each([
  ["office.example.com", "https://office.example.com"],
  ["  HTTPS://Office.Example.COM/ \n", "https://office.example.com"],
  ["\u00a0office.example.com:443//", "https://office.example.com"],
  ["https:/office.example.com", "https://office.example.com"],
  ["Localhost:8443", "https://localhost:8443"],
  ["localhost:8443/", "https://localhost:8443"],
  ["office.example.com/Dictation/?from=mail#top", "https://office.example.com/Dictation"],
  ["[::1]:8443", "https://[::1]:8443"],
])("%j names %s", (typed, address) => {
  expect(serverAddressSchema.parse(typed)).toBe(address);
});

test.each([
  ["", /Type your/],
  [" HTTP://office.example.com", /not encrypted/],
  ["ftp://office.example.com", /not a server address/],
  ["javascript:alert(1)", /not a server address/],
  ["office.example.com@elsewhere.example", /not a server address/],
  ["my office", /not a server address/],
  ["https://", /not a server address/],
  ["office.example.com:99999", /not a server address/],
])("%j is refused with a reason", (typed, reason) => {
  expect(serverAddressSchema.safeParse(typed).error?.issues[0].message).toMatch(reason);
});
