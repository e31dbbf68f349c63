import type { ReactNode } from "react";
import { Page } from "@/components/Page";
import { SavedList } from "@/components/places/SavedList";
import { TitleBar } from "@/components/TitleBar";

export default function SavedPlacesScreen(): ReactNode {
  return (
    <Page header={<TitleBar title="Saved Places" />}>
      <SavedList />
    </Page>
  );
}
