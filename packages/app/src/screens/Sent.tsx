import type { ReactNode } from "react";
import { SentList } from "../components/lists/SentList";
import { Empty } from "../ui/Layout";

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
