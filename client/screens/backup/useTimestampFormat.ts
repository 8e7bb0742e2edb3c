import { useLocale } from "@/context/DeviceSettingsContext";
import { useToday } from "@/context/TodayContext";
import { formatTimestamp } from "@/domain/backup/backupText";

export function useTimestampFormat(): (timestamp: string) => string {
  const today = useToday();
  const { uses24HourClock } = useLocale();
  return (timestamp) => formatTimestamp(timestamp, today, uses24HourClock);
}
