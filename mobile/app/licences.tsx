import { useState, Fragment, type ReactNode } from "react";
import { Label } from "@/components/Label";
import { ListRow } from "@/components/ListRow";
import { Page } from "@/components/Page";
import { Section } from "@/components/Section";
import { TitleBar } from "@/components/TitleBar";
import licences from "../assets/fonts/licences.json";

export default function LicencesScreen(): ReactNode {
  const [open, setOpen] = useState<string | null>(null);
  return (
    <Page scroll header={<TitleBar title="Font licences" />}>
      <Section title="SIL Open Font License 1.1">
        {Object.entries(licences).map(([name, text]) => (
          <Fragment key={name}>
            <ListRow
              icon={open === name ? "minus" : "plus"}
              title={name}
              detail={text.split(/\n| \(http/)[0]}
              onPress={() => setOpen(open === name ? null : name)}
            />
            {open === name && <Label variant="caption">{text}</Label>}
          </Fragment>
        ))}
      </Section>
    </Page>
  );
}
