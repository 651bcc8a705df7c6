import type { ReactNode } from "react";
import { Empty } from "../components/Layout";
import { SentList } from "../components/SentList";

export default function Sent(): ReactNode {
  return (
    <SentList
      list="sent"
      empty={
        <Empty
          title="Nothing sent yet."
          hint="Dictations that you send show here with their status."
        />
      }
    />
  );
}
