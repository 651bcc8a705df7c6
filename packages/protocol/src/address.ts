import { z } from "zod";

const NOT_AN_ADDRESS = "That is not a server address. It looks like office.example.com.";
const PLAIN_HTTP = "The address must start with https://, because http:// is not encrypted.";

/** An office's address as people type it, turned into the one spelling that identifies the office. */
export const serverAddressSchema = z
  .string()
  .trim()
  .min(1, "Type your office's address.")
  .transform((typed, context) => {
    const [, scheme = "https", rest = ""] = /^(?:([a-z][a-z+.-]*):\/+)?(.*)$/is.exec(typed) ?? [];
    const refuse = (message: string): never => {
      context.addIssue({ code: "custom", message });
      return z.NEVER;
    };
    if (/^http$/i.test(scheme)) return refuse(PLAIN_HTTP);
    // In "office.example@elsewhere.example" the host is not the name that the reader sees first.
    if (!/^https$/i.test(scheme) || /[\s@\\]/.test(rest)) return refuse(NOT_AN_ADDRESS);
    try {
      const url = new URL(`https://${rest}`);
      return url.origin + url.pathname.replace(/\/+$/, "");
    } catch {
      return refuse(NOT_AN_ADDRESS);
    }
  });
