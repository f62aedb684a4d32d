import { useQueryClient } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useMemo, useRef } from 'react';
import { RULES } from '@domain/alerts/rules';
import { isSounding, isUnsettled, type Alert } from '@domain/records/alerts';
import { isWellOperator, operatorListId } from '@domain/records/choke';
import { allowNotifications, notifyInBackground, soundAlarm } from '@/services/alerts/alarm';
import { isCovered, isOwnAlert, isSuperseded } from '@/services/alerts/current';
import { startOwnWatch } from '@/services/alerts/ownWatch';
import { onFeedChange } from '@/services/feed';
import { readPreference, writePreference } from '@/services/preferences';
import { onSocketMessage } from '@/services/socket';
import { useAppDispatch, useAppSelector } from '@/store';
import {
  alertHeard,
  alertsForgotten,
  alertsMuted,
  alertsReset,
  detectionHeard,
  ownAlertChanged,
  quietWellsChosen,
} from '@/store/alerts';
import { useStoredAlerts, useUnsettledAlerts } from './alerts';
import { refreshLocalQueries, useRecords } from './records';
import { useCan, useSession } from './session';

const quietWellsKey = (memberId: string): string => `quietWells.${memberId}`;
/** A refusal of a comfort, such as a wake lock or a notification, leaves the banner and the sound. */
const ignore = (): void => {};

/** Hears alerts and makes them heard. Mounted once while signed in. Returns whether the banner is up. */
export function useAlarm(): boolean {
  useAlertListeners();
  useForgetting();
  useWakefulness();
  const { sounding, audible } = useSoundingAlerts();
  const { data: wells } = useRecords('well');
  const notified = useRef(new Set<string>());

  const isAudible = audible.length > 0;
  useEffect(() => (isAudible ? soundAlarm() : undefined), [isAudible]);

  useEffect(() => {
    for (const { id, sounding: count, wellId, rule, message } of audible) {
      if (notified.current.has(`${id} ${count}`)) continue;
      notified.current.add(`${id} ${count}`);
      const wellName = wells?.find((well) => well.id === wellId)?.name ?? 'Critical alert';
      notifyInBackground(`${wellName}: ${RULES[rule].title}`, message).catch(ignore);
    }
  }, [audible, wells]);

  return sounding.length > 0;
}

/** The critical alerts that are unacknowledged, and those of them that this tablet sounds for. */
export function useSoundingAlerts(): { sounding: Alert[]; audible: Alert[]; mute: () => void } {
  const unsettled = useUnsettledAlerts();
  const muted = useAppSelector(({ alerts }) => alerts.muted);
  const { isHeard } = useHeardWells();
  const dispatch = useAppDispatch();

  const sounding = unsettled.filter(isSounding);
  const audible = sounding.filter((alert) => muted[alert.id] !== alert.sounding && isHeard(alert.wellId));
  return { sounding, audible, mute: () => dispatch(alertsMuted(audible)) };
}

interface HeardWells {
  /** A well's operators always hear it. */
  isOperatorOf: (wellId: string) => boolean;
  isHeard: (wellId: string) => boolean;
  setHeard: (wellId: string, isHeard: boolean) => void;
}

export function useHeardWells(): HeardWells {
  const { actor } = useSession();
  const { data: lists } = useRecords('operatorList');
  const quietIds = useAppSelector(({ alerts }) => alerts.quietWellIds);
  const dispatch = useAppDispatch();

  return useMemo(() => {
    const isOperatorOf = (wellId: string): boolean =>
      isWellOperator(lists?.find(({ id }) => id === operatorListId(wellId)) ?? null, actor);
    return {
      isOperatorOf,
      isHeard: (wellId) => !quietIds.includes(wellId) || isOperatorOf(wellId),
      setHeard(wellId, isHeard) {
        const chosen = isHeard ? quietIds.filter((id) => id !== wellId) : [...quietIds, wellId];
        writePreference(quietWellsKey(actor.memberId), chosen.join(' '));
        dispatch(quietWellsChosen(chosen));
      },
    };
  }, [actor, lists, quietIds, dispatch]);
}

function useAlertListeners(): void {
  const { memberId } = useSession().actor;
  const isOperator = useCan('acknowledgeAlerts');
  const dispatch = useAppDispatch();
  const client = useQueryClient();

  useEffect(() => {
    dispatch(quietWellsChosen(readPreference(quietWellsKey(memberId))?.split(' ') ?? []));
    // Others are asked when they test the alarm.
    if (isOperator) allowNotifications().catch(ignore);
    const stops = [
      onSocketMessage('alert', ({ alert }) => {
        dispatch(alertHeard(alert));
        refreshLocalQueries(client, new Set(['alert']));
      }),
      onSocketMessage('detection', (message) => dispatch(detectionHeard(message))),
      startOwnWatch((alert) => dispatch(ownAlertChanged(alert))),
    ];
    return () => {
      for (const stop of stops) stop();
      dispatch(alertsReset());
    };
  }, [memberId, isOperator, dispatch, client]);
}

/** Lets go of unstored alerts that no longer add anything. */
function useForgetting(): void {
  const { alerts } = useStoredAlerts();
  const unstored = useAppSelector((state) => state.alerts.unstored);
  const dispatch = useAppDispatch();

  useEffect(() => {
    const spent = Object.values(unstored).filter((alert) =>
      isOwnAlert(alert)
        ? !isUnsettled(alert) || isSuperseded(alert, alerts)
        : isCovered(
            alert,
            alerts.find(({ id }) => id === alert.id),
          ),
    );
    if (spent.length > 0) dispatch(alertsForgotten(spent.map(({ id }) => id)));
  }, [alerts, unstored, dispatch]);
}

/** Keeps the screen on while a well with a feed is followed. */
function useWakefulness(): void {
  useEffect(() => {
    const monitored = new Set<string>();
    const unsubscribe = onFeedChange((wellId, view) => {
      const wasAwake = monitored.size > 0;
      if (view?.source?.isConnected) monitored.add(wellId);
      else monitored.delete(wellId);
      if (wasAwake !== monitored.size > 0)
        (wasAwake ? deactivateKeepAwake() : activateKeepAwakeAsync()).catch(ignore);
    });
    return () => {
      unsubscribe();
      if (monitored.size > 0) deactivateKeepAwake().catch(ignore);
    };
  }, []);
}
