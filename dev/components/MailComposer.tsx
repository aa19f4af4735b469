import Paperclip from "lucide-react-native/icons/paperclip";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { RowCard } from "@/components/shared/RowCard";
import { getFileName } from "@/dev/browser/browserFiles";
import { openStoredFile } from "@/dev/browser/browserSharing";
import { phoneStore } from "@/dev/browser/phoneState";

/** Stands in for the phone's mail composer, over the app. */
export function MailComposer(): ReactNode {
  const composer = useStore(phoneStore, (state) => state.composer);
  if (!composer) return null;
  const { subject, body, attachmentPaths } = composer.draft;
  return (
    <ScrollView
      role="dialog"
      aria-label="Mail composer"
      className="absolute inset-0 bg-canvas"
    >
      <View className="gap-3 p-4">
        <AppText role="heading" variant="title">
          New message
        </AppText>
        <AppText variant="caption" color="muted">
          Simulated mail composer. Nothing is sent.
        </AppText>
        <Card>
          <AppText variant="label" color="muted">
            Subject
          </AppText>
          <AppText weight="semibold">{subject}</AppText>
          <AppText>{body}</AppText>
        </Card>
        {attachmentPaths.map((path) => (
          <RowCard
            key={path}
            icon={Paperclip}
            title={getFileName(path)}
            metadata={path.endsWith(".pdf") ? "Open for printing" : "Download"}
            onPress={() => void openStoredFile(path)}
          />
        ))}
        <Button
          label="Close composer"
          variant="secondary"
          onPress={composer.close}
        />
      </View>
    </ScrollView>
  );
}
