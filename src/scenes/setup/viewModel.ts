import {showToast} from 'components/Toast';
import type {TeamSetup} from 'core/game/create';
import {TEAMS, type Team} from 'core/game/model';
import {parseRoster} from 'core/game/roster';
import type {Edition} from 'core/rules/editions';
import {FEDERATION, withoutShotClock} from 'core/rules/presets';
import type {RuleProfile} from 'core/rules/profile';
import {fitsName, tidyName} from 'core/text/names';
import {useAppDispatch, useAppSelector, useServices} from 'data/redux/hooks';
import {startGame} from 'data/redux/live/thunks';
import {selectProfiles} from 'data/redux/profiles';
import {useAppNavigation} from 'features/navigation/routes';
import {commonText} from 'i18n/en/common';
import {setupText} from 'i18n/en/setup';
import {useEffect, useState} from 'react';
import {
  useEarlierTeams,
  type EarlierTeam,
  type TeamDraft,
} from './useEarlierTeams';

export interface TeamForm extends TeamDraft {
  nameError: string | null;
  rosterError: string | null;
  rosterHint: string;
  earlier: EarlierTeam[];
  change(changes: Partial<TeamDraft>): void;
}

export interface SetupModel extends Record<Team, TeamForm> {
  profile: RuleProfile;
  chooseProfile(id: string): void;
  edition: Edition;
  setEdition(edition: Edition): void;
  shotClockOn: boolean;
  setShotClockOn(on: boolean): void;
  dirty: boolean;
  start(): void;
  cancel(): void;
}

const BLANK: Record<Team, TeamDraft> = {
  home: {name: '', colour: 'white', roster: ''},
  away: {name: '', colour: 'blue', roster: ''},
};

export function useSetup(): SetupModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {alerts} = useServices();
  const profiles = useAppSelector(selectProfiles);
  const settings = useAppSelector(state => state.settings);
  const earlierTeams = useEarlierTeams();
  const [profileId, setProfileId] = useState(settings.defaultProfileId);
  const [edition, setEdition] = useState(settings.defaultEdition);
  const [shotClockOn, setShotClockOn] = useState(true);
  const [drafts, setDrafts] = useState(BLANK);
  const profile = profiles.find(({id}) => id === profileId) ?? FEDERATION;

  // Asked here, so that no system prompt ever comes up during a game.
  useEffect(() => {
    void alerts.askPermission();
  }, [alerts]);

  const formOf = (team: Team): TeamForm => {
    const draft = drafts[team];
    const roster = parseRoster(draft.roster, draft.known);
    return {
      ...draft,
      nameError: fitsName(tidyName(draft.name)) ? null : setupText.nameTooLong,
      rosterError: roster.error && setupText.rosterError(roster.error),
      rosterHint: setupText.rosterHint(roster),
      earlier: draft.roster ? [] : earlierTeams(draft.name),
      change: changes =>
        setDrafts(all => ({...all, [team]: {...all[team], ...changes}})),
    };
  };
  const forms = {home: formOf('home'), away: formOf('away')};

  const setupOf = (team: Team): TeamSetup => ({
    name: tidyName(drafts[team].name) || commonText.teams[team],
    colour: drafts[team].colour,
    roster: parseRoster(drafts[team].roster, drafts[team].known).players,
  });

  function start(): void {
    const faulty = TEAMS.find(
      team => forms[team].nameError || forms[team].rosterError,
    );
    if (faulty) {
      showToast(setupText.fixErrors(setupText.team[faulty]));
      return;
    }
    const rules = shotClockOn ? profile : withoutShotClock(profile);
    const started = dispatch(
      startGame({
        profile: {...rules, edition},
        home: setupOf('home'),
        away: setupOf('away'),
        source: 'phone',
      }),
    );
    if (started) {
      navigation.replace('Game');
    }
  }

  return {
    ...forms,
    profile,
    chooseProfile(id) {
      setProfileId(id);
      // A preset serves either edition, while a user's own profile names one.
      const own = profiles.find(listed => listed.id === id && !listed.preset);
      setEdition(own?.edition ?? edition);
    },
    edition,
    setEdition,
    shotClockOn,
    setShotClockOn,
    dirty: TEAMS.some(team => drafts[team].name || drafts[team].roster),
    start,
    cancel: navigation.goBack,
  };
}
