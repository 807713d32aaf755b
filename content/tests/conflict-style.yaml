id: conflict-style
version: 1
revision: 1
title: "Conflict style"
area: social
access: free
icon: git-compare
minutes: 3
scoring: mean
lead: top
purpose: "Five ways of handling a disagreement, and which you reach for first."
audience: "Any adult."
instructions: "Think of everyday disagreements with friends, family or colleagues, and answer for what you really do. Each of the five styles has its uses."
recallPeriod: "last few months"
prompt: "When I disagree with someone…"
answers:
  scale: likert5
  labels: ["Never", "Rarely", "Sometimes", "Often", "Almost always"]

evidence:
  level: research-based
  model: "Dual-concern model · De Dreu and others, 2001"
  measures: "How far you look after your own aims, and the other person’s, in a dispute."
  origin: "We wrote these questions ourselves, following a model used in workplace research."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s."
  limits:
    - "Your style changes with the other person and with what is at stake."
    - "Most of us remember being more reasonable than the other person would say we were."
    - "This is about ordinary disagreements. If someone frightens you, giving way or keeping quiet may be how you stay safe, and the suggestions here are not meant for that."
  sources:
    - citation: "De Dreu, Evers, Beersma, Kluwer & Nauta (2001). A theory-based measure of conflict management strategies in the workplace. Journal of Organizational Behavior, 22, 645–668."
      url: "https://doi.org/10.1002/job.107"

scales:
  - key: yielding
    name: "Giving way"
    description: "How readily you set your own wishes aside to end a disagreement."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Rarely gives way"
        meaning: "You tend to hold your position, even when giving in would be quicker."
        motifs: [lighthouse, cairn]
        insight:
          title: "Your yes means yes"
          body: "You seldom agree just to lift the mood, so people can trust your agreement when it comes. The catch is that the choice of takeaway may get the same firm defence as a matter of principle, and others can’t always tell which is which."
        action:
          title: "Let a small one go"
          body: "When the next minor difference comes up, ask yourself whether you will remember it in a month. If you won’t, say ‘Let’s do it your way’ and add nothing. See how the other person behaves over the following hour."
          goal: { title: "Let someone else choose", category: social, perWeek: 2 }
      - id: middle
        from: 2.5
        label: "Gives way at times"
        meaning: "You concede in some disagreements and stay put in others."
        motifs: [reeds, stepping-stones]
        insight:
          title: "It may depend on who is asking"
          body: "You can hold out all evening with one person and fold in seconds with another. Sometimes that reflects how much the issue matters. Sometimes it only reflects whose disappointment is harder to sit with, which is a less reliable guide to what is fair."
        action:
          title: "Ask for a number"
          body: "Before either of you concedes, each say how much you care, from one to ten. Let the higher number have it this time. It takes seconds, and it stops the decision going to whoever sighs most convincingly."
          goal: { title: "Ask someone how much a choice matters", category: social, perWeek: 1 }
      - id: high
        from: 3.5
        label: "Quick to give way"
        meaning: "You often put the other person’s wishes first to keep things friendly."
        motifs: [reeds, swans]
        insight:
          title: "‘I don’t mind’ adds up"
          body: "You would often sooner have a pleasant evening than the last word, and people find you easy to be with. Because you concede so gracefully, though, they may never learn that it cost you anything. You could be the only one who knows the running total."
        action:
          title: "Say your preference first"
          body: "With someone easy-going, name what you would like before asking what they want: the film, the time, the place. You are still free to give way afterwards. The difference is that both of you will know there was something to give."
          goal: { title: "Say what I would like first", category: social, perWeek: 3 }
  - key: compromising
    name: "Meeting halfway"
    description: "How often you look for a deal in which each side gives something up."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Seldom splits the difference"
        meaning: "Trading concessions is not your usual way to settle things."
        motifs: [path, heron]
        insight:
          title: "Half measures don’t tempt you"
          body: "If one of you wants the coast and the other the mountains, a week somewhere in between pleases nobody, and you know it. You prefer a clear outcome. Still, some quarrels about time, chores or money really can be cut down the middle and forgotten."
        action:
          title: "Try taking turns"
          body: "Find a small dispute that keeps coming back, like whose music plays or who gets the early slot. Offer your way this time and theirs the next. Each of you gets the whole thing in turn, and nobody has to water anything down."
          goal: { title: "Offer to take turns", category: social, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Open to a deal"
        meaning: "You will meet in the middle, though it is not always your first move."
        motifs: [stepping-stones, bridge]
        insight:
          title: "The deal comes late"
          body: "For you, compromise may be what happens once both sides have made their case twice and the tea has gone cold. That delay does test how much everyone cares. Quite often, though, the final bargain is one you could have sketched in the first minute."
        action:
          title: "Know your spare change"
          body: "On the way into a tricky conversation, settle on one thing you need and two you could happily give up. Offer one of the two early. A concession made freely tends to earn more goodwill than the same one dragged out of you."
          goal: { title: "Make the first concession", category: social, perWeek: 1 }
      - id: high
        from: 3.75
        label: "Meets people halfway"
        meaning: "You readily trade and share so that everyone leaves with something."
        motifs: [bridge, windmill]
        insight:
          title: "You find the fair split"
          body: "One says six o’clock, the other says eight, and you have already said seven. Your sense of fairness keeps plans moving and tempers cool. Just be aware that the midpoint favours whoever asked for most, especially if you began with a modest request."
        action:
          title: "One question before you divide"
          body: "Hold back your offer long enough to ask, ‘Which part of this matters most to you?’ You may find that they care about the day and you care about the place. Then both of you can have all of the part you wanted."
          goal: { title: "Ask which part matters most", category: social, perWeek: 2 }
  - key: forcing
    name: "Pressing your case"
    description: "How hard you push for the outcome you want."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Little need to win"
        meaning: "You seldom push for your own outcome against resistance."
        motifs: [jetty, reeds]
        insight:
          title: "You say it once"
          body: "Having made your point, you tend to leave it on the table for others to pick up. Nobody feels steamrollered by you. In a loud room, however, a view mentioned once can be mistaken for a view lightly held, even when yours was the best one there."
        action:
          title: "Make the point a second time"
          body: "When something you care about gets passed over, bring it back in the same calm voice: ‘Before we move on, I do feel strongly about this.’ No new arguments are needed. The repetition alone tells people that it matters."
          goal: { title: "Repeat a point that matters to me", category: social, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Pushes when it counts"
        meaning: "You press hard in some disputes and ease off in others."
        motifs: [boat, cairn]
        insight:
          title: "Something flips the switch"
          body: "Much of the time you are easy to reason with, and then a certain subject or tone of voice makes you dig in. It may be a real principle. It may also be tiredness, or being interrupted. From the inside, these can feel remarkably alike."
        action:
          title: "Announce the big ones"
          body: "Tell people which kind of disagreement this is: ‘I’m flexible on the date, but I’m going to be stubborn about the budget.’ Saying so makes you decide in advance, and spares them the surprise of walking into a wall."
          goal: { title: "Say where I can and can’t bend", category: social, perWeek: 1 }
      - id: high
        from: 3.5
        label: "Argues to win"
        meaning: "You push firmly for the result you believe is right."
        motifs: [waterfall, lighthouse]
        insight:
          title: "Silence can pass for agreement"
          body: "You are the one people want beside them when a refund is refused or a bad plan needs stopping. Among friends, the same stamina can end an argument without settling it. ‘Fine’ sometimes means you persuaded them, and sometimes only that they got tired first."
        action:
          title: "Put their case for them"
          body: "Before your next rebuttal, sum up the other person’s view until they say, ‘Yes, that’s it.’ Only then reply. You give up no ground by doing this, and people who feel understood have far less need to keep fighting."
          goal: { title: "Sum up the other view before I reply", category: social, perWeek: 2 }
  - key: problem-solving
    name: "Solving it together"
    description: "How far you dig for an answer that gives both sides what they need."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Settles without digging"
        meaning: "You usually deal with a disagreement without exploring what lies behind it."
        motifs: [boat, path]
        insight:
          title: "The same row in a new coat"
          body: "You don’t turn every difference into a summit meeting, which saves a good deal of time. But if the argument about dishes returns as an argument about bins, there is probably something underneath, such as feeling taken for granted, that neither round has reached."
        action:
          title: "Find the reason behind the request"
          body: "Next time someone insists on something, ask with real curiosity what it would do for them. Listen to the whole answer. A demand usually has only one way of being met, while the need behind it may have several."
          goal: { title: "Ask what is behind a request", category: social, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Digs deeper at times"
        meaning: "You work towards a shared answer when the conditions are right."
        motifs: [windmill, lantern]
        insight:
          title: "Curious, given the time"
          body: "On an unhurried walk you can get right to the bottom of a disagreement. In a doorway, with your coat on, you just want it over. The skill is already yours, and whether it appears has a lot to do with when the subject comes up."
        action:
          title: "Move it to a better hour"
          body: "If a real issue surfaces when one of you is hungry, late or half asleep, suggest a specific time to return to it. Then be the one who remembers. Bring two possible answers, so that the talk starts with options on the table."
          goal: { title: "Choose a good time for a hard talk", category: social, perWeek: 1 }
      - id: high
        from: 3.75
        label: "Works it out together"
        meaning: "You treat a disagreement as a puzzle for both of you to solve."
        motifs: [campfire, bridge]
        insight:
          title: "Same side of the table"
          body: "Where others see two positions, you suspect a third that nobody has thought of, and you keep asking until it appears. Agreements made that way tend to last. They also take energy, and someone who only wanted to choose a sandwich may not have it."
        action:
          title: "Check the size of the problem"
          body: "Open with ‘Is this a two-minute thing or a proper talk?’ and accept the reply. For the two-minute kind, toss a coin or take the first decent idea. Your patience will be fresher for the questions that deserve it."
          goal: { title: "Settle a small thing in two minutes", category: social, perWeek: 2 }
  - key: avoiding
    name: "Stepping around it"
    description: "How often you postpone or steer away from an open disagreement."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Faces friction head-on"
        meaning: "You prefer to have a disagreement out in the open, and soon."
        motifs: [path, waterfall]
        insight:
          title: "You want the air cleared"
          body: "An unspoken grievance bothers you more than a spoken one, so things rarely fester around you. Some people need a night to work out what they think, though. When they go quiet or ask for time, they may be getting ready to answer you properly."
        action:
          title: "Knock before you enter"
          body: "Name the topic and let the other person set the time: ‘I’d like to talk about Saturday. Now, or later on?’ You still get your conversation, and you get it with someone who has had a chance to gather their thoughts."
          goal: { title: "Ask ‘now or later?’ before a talk", category: social, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Lets some things lie"
        meaning: "You raise some disagreements and leave others to fade."
        motifs: [heron, tree]
        insight:
          title: "Dropped, or only stored?"
          body: "Plenty of irritations vanish by morning, and you are wise to let them. A few don’t. You can tell those by the speeches you compose while brushing your teeth. If you are still polishing your reply days later, that one has stayed with you."
        action:
          title: "Use the three-day test"
          body: "When something rankles, leave it for three days. If it has gone, good. If it is still there and the person is safe to be honest with, mention it in a sentence or two, while it is small enough to say lightly."
          goal: { title: "Check what is still bothering me", category: social, perWeek: 2 }
      - id: high
        from: 3.5
        label: "Steers clear of clashes"
        meaning: "You often keep a disagreement from coming into the open."
        motifs: [cabin, boat]
        insight:
          title: "Peace now, at a price"
          body: "You sense an argument coming well before others do, and you know all the exits: a joke, a new subject, a sudden errand. Many pointless rows never happen thanks to you. The ones that had a point tend to wait, and the dread can outlast the conversation."
        action:
          title: "Disagree about something tiny"
          body: "Practise where nothing is at stake and with a person you feel safe around. Say that you didn’t much like the film, or that you would take the other route. Stay for the reply, and notice that the two of you are still all right."
          goal: { title: "Voice one small disagreement", category: social, perWeek: 2 }

items:
  - { scale: problem-solving, text: "I ask questions until I understand why it matters to them." }
  - { scale: yielding, text: "I drop my request if they seem put out by it." }
  - { scale: forcing, text: "I keep making my point until they come round." }
  - { scale: compromising, text: "I offer to give up one thing if they will give up another." }
  - { scale: avoiding, text: "I change the subject before it can turn into an argument." }
  - { scale: yielding, text: "I say ‘I don’t mind’ even though I do." }
  - { scale: problem-solving, text: "I suggest new options that neither of us started with." }
  - { scale: compromising, text: "I propose taking turns, so that each of us sometimes gets our way." }
  - { scale: forcing, text: "I make sure I have the last word." }
  - { scale: avoiding, text: "I put off the conversation and hope it blows over." }
  - { scale: compromising, text: "I settle for part of what I wanted so that we can both move on." }
  - { scale: yielding, text: "I stick with my choice even when the mood turns frosty.", reverse: true }
  - { scale: problem-solving, text: "I explain what I need underneath, so that we can plan around it together." }
  - { scale: avoiding, text: "I bring it up at the first opportunity.", reverse: true }
  - { scale: forcing, text: "I go straight for the weak spots in their argument." }
  - { scale: problem-solving, text: "Before we settle, I check whether anything is still bothering either of us." }
  - { scale: compromising, text: "If we name different times or amounts, I suggest one in between." }
  - { scale: avoiding, text: "I keep out of their way for a while." }
  - { scale: yielding, text: "I go with their plan to keep things friendly." }
  - { scale: forcing, text: "The more they resist, the more firmly I insist." }
