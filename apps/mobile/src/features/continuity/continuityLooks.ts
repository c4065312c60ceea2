import type { Look } from '@/api/generated'
import { isSamePerson } from '@/features/looks/people'
import { createTextMatcher, foldText } from '@/formatting/textMatching'

export type CharacterGroup = { name: string; performers: string; looks: Look[] }

/** Scene 14 covers its parts, such as 14A, but not scene 140. A range covers its numbers. */
function coversScene(scene: string, searchedScene: string): boolean {
  const [, first, last] = /^(\d+) ?[-–] ?(\d+)$/.exec(scene) ?? []
  const number = Number(searchedScene)
  const isInRange = number >= Number(first) && number <= Number(last)
  return isInRange || scene === searchedScene || scene.replace(/\D+$/, '') === searchedScene
}

/** Matches a scene, or else the words of the character, the performer and the look's name. */
export function searchLooks(looks: Look[], query: string): Look[] {
  const isMatch = createTextMatcher(query)
  const searchedScene = foldText(query).replace(/^(scene|sc\.?) ?/, '')
  return looks.filter(
    ({ character, person_name, title, scenes }) =>
      isMatch(foldText(`${character} ${person_name} ${title}`)) ||
      scenes.some((scene) => coversScene(foldText(scene), searchedScene)),
  )
}

function compareStoryOrder(left: Look, right: Look): number {
  const byNumber = left.look_number.localeCompare(right.look_number, undefined, { numeric: true })
  return byNumber || Date.parse(left.visit_at) - Date.parse(right.visit_at)
}

/** Characters in alphabetical order, each with its looks by number and date. */
export function groupByCharacter(looks: Look[]): CharacterGroup[] {
  const getName = (look: Look) => look.character || look.person_name
  const nameByKey = new Map(looks.map((look) => [foldText(getName(look)), getName(look)]))
  return [...nameByKey]
    .map(([key, name]) => {
      const ownLooks = looks
        .filter((look) => foldText(getName(look)) === key)
        .sort(compareStoryOrder)
      const performers = new Set(
        ownLooks.map((look) => look.person_name).filter((each) => each !== name),
      )
      return { name, performers: [...performers].join(', '), looks: ownLooks }
    })
    .sort((left, right) => left.name.localeCompare(right.name))
}

/**
 * The looks that `look` can be compared with, best reference first: the earliest with its look
 * number, then the others by latest visit. `looks` are sorted latest visit first.
 */
export function listReferenceLooks(looks: Look[], look: Look): Look[] {
  const others = looks.filter((other) => other.id !== look.id && isSamePerson(other, look))
  const isSameLook = (other: Look) =>
    other.project_id === look.project_id &&
    other.character === look.character &&
    other.look_number === look.look_number
  return [...others.filter(isSameLook).reverse(), ...others.filter((other) => !isSameLook(other))]
}
