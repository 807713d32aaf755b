id: type
version: 1
revision: 1
title: "Four-letter type"
area: personality
access: starter
icon: compass
minutes: 7
scoring: type4
lead: standout
purpose: "Where you find energy, what you notice, how you decide and how you like to live, drawn together as one of 16 portraits."
audience: "Anyone aged 16 or over."
instructions: "Answer for the way you are when nobody needs you to be otherwise. Every statement describes a good way to be, so keep your strongest answers for those that are really you. Your first thought is usually enough."
prompt: "How well does this describe you?"
answers:
  scale: likert5
  labels: ["Not at all", "Not much", "In between", "Quite well", "Very well"]

evidence:
  level: research-based
  model: "Four preferences · after Jung, 1921"
  measures: "Which way you lean on four pairs of preferences: company or quiet, facts or possibilities, logic or personal values, and plans or open options."
  origin: "We wrote these statements ourselves, following four preferences that grew from Carl Jung’s ideas. Each side is worded as someone on that side would proudly put it. In studies of another four-letter questionnaire, E went with Big Five extraversion and N with openness, and more loosely F went with agreeableness and J with conscientiousness."
  licence: "The statements, type names and portraits are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these statements."
  sample: "None. Each letter compares two sides of you, and your scores are not compared with other people’s."
  limits:
    - "People do not come in 16 kinds. Each preference runs smoothly from one end to the other, and many people sit near the middle."
    - "It is common for a letter to change on a second try, especially after a close call."
    - "The four letters say nothing about how strongly you feel stress. The Big Five test covers that too."
    - "The portraits are our reading of how the preferences combine. They have not been tested."
    - "A preference is not a skill. No type should decide a job, a course or a partner."
  sources:
    - citation: "McCrae & Costa (1989). Reinterpreting the Myers-Briggs Type Indicator from the perspective of the five-factor model of personality. Journal of Personality, 57, 17–40."
      url: "https://doi.org/10.1111/j.1467-6494.1989.tb00759.x"
    - citation: "Pittenger (2005). Cautionary comments regarding the Myers-Briggs Type Indicator. Consulting Psychology Journal: Practice and Research, 57, 210–221."
      url: "https://doi.org/10.1037/1065-9293.57.3.210"

scales:
  - key: EI
    name: "Where you find energy"
    description: "Whether you come alive in company and conversation, or in quiet and reflection."
    direction: neutral
    poles: [{ letter: E, name: "Extraverted" }, { letter: I, name: "Introverted" }]
    bands:
      - id: clear-second
        from: -28
        label: "Clearly introverted"
        meaning: "Quiet, depth and a few close people suit you far better than a busy social life."
        motifs: [heron, cabin]
        insight:
          title: "Even a lovely evening costs something"
          body: "You can enjoy every minute of a gathering and still sigh with relief when your own door closes. Time alone is where you digest things and hear yourself think. People who refuel the other way may mistake this for sadness or distance, when you are often at your most content."
        action:
          title: "Book the quiet first"
          body: "Find the two most crowded days in your week and reserve half an hour alone after each. Let the people close to you know what it is for: ‘I need a bit of quiet, then I’m all yours.’ Solitude is easier to take when nobody has to guess the reason."
          goal: { title: "Half an hour alone after a busy day", category: mind, perWeek: 2 }
      - id: moderate-second
        from: -10
        label: "Leans introverted"
        meaning: "You enjoy company in modest helpings, and do your best thinking on your own."
        motifs: [lantern, jetty]
        insight:
          title: "Your best line arrives on the way home"
          body: "You like to finish a thought before you share it, and a lively group rarely waits that long. By the time yours is ready, the talk has moved on. So people who know you one to one meet someone funnier and more opinionated than the room ever does."
        action:
          title: "Send the afterthought"
          body: "When the thing you wanted to say turns up an hour late, send it anyway. ‘I kept thinking about what you said’ is a flattering way to begin, and a considered message often counts for more than anything said on the spot."
          goal: { title: "Follow up a conversation", category: social, perWeek: 2 }
      - id: close-second
        from: -3
        label: "A shade introverted"
        meaning: "Quiet wins over company by so little that another day could give you an E."
        motifs: [jetty, bridge]
        insight:
          title: "Sociable, with a closing time"
          body: "Some of your friends would be surprised to see an I in your result. You can talk, host and join in with real pleasure, until at some point in the evening you have simply had enough. The letter mostly shows where you head once you are tired."
        action:
          title: "Leave while it is still good"
          body: "Accept an invitation you would normally hesitate over, and settle your leaving time before you arrive. Knowing where the end is lets you be generous with the middle. If you are still enjoying yourself when the hour comes, stay."
          goal: { title: "Go out with a leaving time in mind", category: social, perWeek: 1 }
      - id: balanced
        from: 0
        label: "Company and quiet alike"
        meaning: "You rated company and quiet exactly alike, so your code shows E only because a tie takes the first letter."
        motifs: [bridge, reeds]
        insight:
          title: "You miss whichever you have gone without"
          body: "After a run of full evenings you dream of an empty weekend, and halfway through that weekend you start messaging people. Both appetites are real. Trouble tends to come when you fill next week’s diary according to what you are short of today."
        action:
          title: "Ask which one is running low"
          body: "When you feel flat, look back over the past two days before choosing a cure. If they were full of voices, go for a walk alone. If they were mostly silent, ring someone. Give it twenty minutes and see whether you guessed right."
          goal: { title: "Top up on company or quiet", category: mind, perWeek: 3 }
      - id: close-first
        from: 1
        label: "A shade extraverted"
        meaning: "Company wins over quiet by so little that another day could give you an I."
        motifs: [bridge, campfire]
        insight:
          title: "It depends who is coming"
          body: "With the right people you are the last to leave, and with the wrong ones you are checking the time by nine. Company usually lifts you, though it has to earn it. That is why one circle may know you as the talker and another as the listener."
        action:
          title: "Go where the lift is"
          body: "Think of three people you come away from with more energy than you brought. Are they the ones you actually see most? Invite one of them to something easy this week, before the diary fills up with whoever happened to ask first."
          goal: { title: "See someone who lifts me", category: social, perWeek: 1 }
      - id: moderate-first
        from: 4
        label: "Leans extraverted"
        meaning: "People and conversation usually top you up, though you like some time to yourself."
        motifs: [campfire, birds]
        insight:
          title: "Halfway through explaining, you know"
          body: "A problem can sit in your head all morning, then solve itself two minutes into telling somebody about it. Talking is part of how you think. Listeners do not always realise this, and may take as a decision something you were only trying on."
        action:
          title: "Say when it is a first draft"
          body: "Next time you are stuck, borrow a listener for five minutes and open with ‘I’m thinking aloud here.’ Finish by telling them where you ended up. You get the use of their ears, and they know which of your sentences to remember."
          goal: { title: "Think a problem through aloud", category: growth, perWeek: 2 }
      - id: clear-first
        from: 11
        label: "Clearly extraverted"
        meaning: "You are most yourself among people, with plenty of talk and plenty going on."
        motifs: [birds, campfire]
        insight:
          title: "It hasn’t happened until you’ve told it"
          body: "Good news, a strange encounter, a new idea: your hand is on the phone almost at once. You warm up rooms and bring strangers together without thinking of it as effort. A day with nobody in it can leave you more tired than a day with twenty."
        action:
          title: "Leave a gap and see who fills it"
          body: "After you ask a question, take two slow breaths before speaking again. It will feel long to you. For a quieter person it is just enough time to reach what they really think, which is often the most interesting thing you will hear all day."
          goal: { title: "Wait two breaths for an answer", category: social, perWeek: 4 }

  - key: SN
    name: "What you notice"
    description: "Whether your attention goes first to facts and direct experience, or to patterns and possibilities."
    direction: neutral
    poles: [{ letter: S, name: "Sensing" }, { letter: N, name: "Intuitive" }]
    bands:
      - id: clear-second
        from: -28
        label: "Clearly drawn to ideas"
        meaning: "Meanings, patterns and what could be hold your attention far more than the facts at hand."
        motifs: [balloon, birds]
        insight:
          title: "Everything reminds you of something"
          body: "A remark at lunch links to a book, the book to a theory, and soon you are redesigning how cities work while your tea goes cold. You cross in one leap what others take in five steps. When they look lost, it is usually those steps that they are missing."
        action:
          title: "Add ‘for example’"
          body: "Whenever you share a big idea, follow it with one case that has a person, a place and a day in it. If no case comes to mind, the idea needs more time. If one does, practical people suddenly have something they can help you build."
          goal: { title: "Give an idea a concrete example", category: growth, perWeek: 3 }
      - id: moderate-second
        from: -10
        label: "Leans towards ideas"
        meaning: "You look for the overall picture first, and turn to the details once you see their point."
        motifs: [birds, lantern]
        insight:
          title: "You need the why before the how"
          body: "Hand you ten steps with no explanation and you will have mislaid the fourth by lunchtime. Tell you what they are for, and you could have written them yourself. Details stay with you when they hang from an idea, and the stray ones, like dates and door codes, slip."
        action:
          title: "Read it once for the particulars"
          body: "Before sending a form, a booking or an important message, go through it again looking only at names, dates and numbers. Touch each with a finger as you check it. Your first reading took in the meaning, so this one is free to catch the rest."
          goal: { title: "Check names, dates and numbers", category: career, perWeek: 3 }
      - id: close-second
        from: -3
        label: "Ideas by a whisker"
        meaning: "Possibilities draw you only slightly more than facts, so another day could give you an S."
        motifs: [boat, stepping-stones]
        insight:
          title: "Daydreams with a price tag"
          body: "You enjoy a good ‘what if’, and ten minutes later you are looking up what it would cost. Ideas get your attention first, though they have to touch the ground to keep it. The risk is that you test a young idea so early that it never gets interesting."
        action:
          title: "Give it ten minutes’ head start"
          body: "When a possibility catches your fancy, set a timer and let it grow on paper with no searching, pricing or objecting. Once the timer rings, bring in your practical side. It will have much better material to work with."
          goal: { title: "Sketch an idea before judging it", category: growth, perWeek: 2 }
      - id: balanced
        from: 0
        label: "Facts and ideas alike"
        meaning: "You rated facts and possibilities exactly alike, so your code shows S only because a tie takes the first letter."
        motifs: [bridge, tree]
        insight:
          title: "You supply what the room lacks"
          body: "Among dreamers, you are the one asking who will actually do it. Among realists, you are the one asking whether there is a better way. Each camp may take you for a member of the other, yet you are often the only person who follows both conversations."
        action:
          title: "Be the interpreter"
          body: "Listen out for two people talking past each other, one about the vision and one about the practicalities. Offer a sentence that holds both: ‘So the aim is this, and the first step would be that.’ It works on your own plans too."
          goal: { title: "Link an aim to its first step", category: career, perWeek: 2 }
      - id: close-first
        from: 1
        label: "Facts by a whisker"
        meaning: "Facts draw you only slightly more than possibilities, so another day could give you an N."
        motifs: [stepping-stones, windmill]
        insight:
          title: "Your ideas start from something real"
          body: "A blank page does little for you, but show you a recipe, a room or a rota and you soon see how it could be better. Because your inventions begin with what is already there, you may not count them as imagination. They are, and they tend to work."
        action:
          title: "Change one ingredient"
          body: "Take something you do the same way every week, such as a meal, a route or a regular meeting, and alter a single part of it. Keep the change if it helps. Small trials give your curiosity an outing and your realism some evidence."
          goal: { title: "Try one tweak to a routine", category: growth, perWeek: 1 }
      - id: moderate-first
        from: 4
        label: "Leans towards facts"
        meaning: "You trust experience and real examples first, and welcome an idea once you see its use."
        motifs: [windmill, cairn]
        insight:
          title: "‘What would that look like on Monday?’"
          body: "While others are nodding along to a grand plan, you are picturing who does what, and with which equipment. Your questions are a way of taking the idea seriously. To its proud owner, though, the first three in a row can sound a lot like no."
        action:
          title: "Ask for the best case first"
          body: "Before raising a practical snag, ask ‘If this worked, what would it make possible?’ and listen to the whole answer. Then bring your question. The snag will still be there, and you will both know whether it is worth getting round."
          goal: { title: "Ask what an idea could lead to", category: social, perWeek: 2 }
      - id: clear-first
        from: 11
        label: "Clearly drawn to facts"
        meaning: "What you can see, try and check holds your attention far more than theory does."
        motifs: [tree, windmill]
        insight:
          title: "You saw what was actually there"
          body: "You notice the new haircut, the odd noise in the engine and the figure that differs from last month’s. People rely on you to remember what really happened. Experience is such a good guide for you that it is hardest to leave just when circumstances have changed."
        action:
          title: "Join three dots"
          body: "At the end of the week, recall three things you noticed about one part of your life. Ask where they would lead if they carried on for a year. You have already collected the evidence, so allow yourself the forecast."
          goal: { title: "Look for a pattern in my week", category: growth, perWeek: 1 }

  - key: TF
    name: "How you decide"
    description: "Whether you weigh a choice first by logic and consistency, or by personal values and its effect on people. Both sides think, and both feel."
    direction: neutral
    poles: [{ letter: T, name: "Thinking" }, { letter: F, name: "Feeling" }]
    bands:
      - id: clear-second
        from: -28
        label: "Clearly led by the heart"
        meaning: "Your values and the people affected count for far more in your choices than detached analysis."
        motifs: [swans, campfire]
        insight:
          title: "Every decision has faces in it"
          body: "You cannot look at a new rota without seeing whose school run it ruins. That is real information, and tidy plans often fail for lack of it. It also makes some choices heavy, because when every option disappoints somebody, you feel each disappointment in advance."
        action:
          title: "Count yourself among the people"
          body: "As you run through everyone a choice will affect, put your own name on the list and give it the same hearing. What would you want for a friend in your position? Let that answer have one full vote before you reply."
          goal: { title: "Give my own needs a vote", category: mind, perWeek: 3 }
      - id: moderate-second
        from: -10
        label: "Leans towards the heart"
        meaning: "You hear the arguments, and what matters to people usually settles the question."
        motifs: [campfire, wildflowers]
        insight:
          title: "The third draft of a two-line message"
          body: "You can see perfectly well what is wrong with someone’s work or plan. The time goes on finding a way to say it that leaves them standing. Usually that care pays off. Now and then the wrapping is so good that they never find what was inside."
        action:
          title: "Keep one plain sentence"
          body: "When you have something awkward to say, work out the point in a dozen words or fewer. Put as much warmth around it as you like, but leave that sentence whole, with no ‘maybe’ or ‘just’ slipped in. Being easy to understand is considerate too."
          goal: { title: "Say one thing kindly and plainly", category: social, perWeek: 2 }
      - id: close-second
        from: -3
        label: "Heart just ahead of head"
        meaning: "Values outweigh logic by so little that another day could give you a T."
        motifs: [reeds, swans]
        insight:
          title: "You do the sums, then overrule them"
          body: "You compare the options properly, find the winner, and sometimes choose the runner-up because of who it helps or how it sits with you. The comparison was still worth doing. It told you the price of following your heart, and you paid it knowingly."
        action:
          title: "Put the soft reason on the list"
          body: "In your next list of pros and cons, include the reason you would be slightly embarrassed to give, such as ‘I like them’ or ‘It feels disloyal.’ It is going to influence you anyway. Out in the open, it can be weighed with the rest."
          goal: { title: "Name the feeling behind a choice", category: mind, perWeek: 2 }
      - id: balanced
        from: 0
        label: "Head and heart alike"
        meaning: "You rated logic and values exactly alike, so your code shows T only because a tie takes the first letter."
        motifs: [bridge, jetty]
        insight:
          title: "Two good advisers, no casting vote"
          body: "Most days, what makes sense and what is kind point the same way, and you decide easily. When they part, you can argue either side and feel slightly guilty whichever wins. Friends bring you their hardest dilemmas because you will not pretend that half the problem is missing."
        action:
          title: "Give each adviser its own job"
          body: "Split a hard choice into two questions. Let reason answer ‘What needs to happen?’ and let care answer ‘How can it be done decently?’ Take them in turn, a few minutes each, so that neither keeps interrupting the other."
          goal: { title: "Split a hard choice into what and how", category: mind, perWeek: 1 }
      - id: close-first
        from: 1
        label: "Head just ahead of heart"
        meaning: "Logic outweighs values by so little that another day could give you an F."
        motifs: [stepping-stones, lighthouse]
        insight:
          title: "Firm at noon, wondering by night"
          body: "You generally go with the sensible answer, then spend the journey home hoping that nobody was hurt by it. Other people see only the first part. They may have no idea how much thought you gave them on the way to your conclusion."
        action:
          title: "Show the part they missed"
          body: "When a decision of yours goes against someone, tell them what you weighed on their side: ‘I know this makes your Friday harder, and I didn’t take that lightly.’ The answer stays the same, and they learn that they were in the room."
          goal: { title: "Tell someone I considered them", category: social, perWeek: 1 }
      - id: moderate-first
        from: 4
        label: "Leans towards the head"
        meaning: "You take feelings into account, and the stronger reasoning usually settles the question."
        motifs: [cairn, path]
        insight:
          title: "Solving it is how you care"
          body: "A friend describes a dreadful week, and before they finish you have three suggestions. You would hardly go to that trouble for someone you did not like. It can be baffling when they seem deflated, having wanted a minute of ‘That sounds awful’ before the repairs began."
        action:
          title: "Find out what they came for"
          body: "The next time somebody brings you a trouble, try ‘Do you want ideas, or shall I just listen?’ Then do what they choose. Treat it as getting the brief right. Quite often they will ask for your ideas five minutes later."
          goal: { title: "Ask if a friend wants ideas or an ear", category: love, perWeek: 2 }
      - id: clear-first
        from: 11
        label: "Clearly led by the head"
        meaning: "Evidence, consistency and frankness count for far more in your choices than how they will be received."
        motifs: [lighthouse, cairn]
        insight:
          title: "To you, frankness is respect"
          body: "You point out the hole in an argument because you assume its owner would want to know, as you would. You can keep a clear head over choices that others find too painful to make. What you approve of often goes unsaid, though, since it needs no fixing."
        action:
          title: "Report the parts that work"
          body: "A review that lists only faults is an incomplete one. When you look over what someone has made or done, name a specific thing they got right and explain why it works. From a person known never to flatter, that counts for a great deal."
          goal: { title: "Give one piece of precise praise", category: social, perWeek: 3 }

  - key: JP
    name: "How you like to live"
    description: "Whether you like things planned and settled, or open and adaptable. ‘Judging’ means liking a decision, and has nothing to do with being judgemental."
    direction: neutral
    poles: [{ letter: J, name: "Judging" }, { letter: P, name: "Perceiving" }]
    bands:
      - id: clear-second
        from: -28
        label: "Clearly an improviser"
        meaning: "You much prefer to keep your options open and respond to the day as it comes."
        motifs: [boat, birds]
        insight:
          title: "The best bits were never in the plan"
          body: "Your favourite memories probably began with a wrong turning or a last-minute message. When arrangements collapse, you are the one who perks up. A full diary can feel like a week already spent, which is why even a pleasant invitation may get ‘Can I let you know?’"
        action:
          title: "Fix one post and roam around it"
          body: "Somebody is probably waiting on your answer before they can arrange their own week. Give them one firm thing, a day or a place, and say that you would love to leave the rest loose. A single fixed point buys a surprising amount of freedom."
          goal: { title: "Turn one maybe into an answer", category: social, perWeek: 2 }
      - id: moderate-second
        from: -10
        label: "Leans towards improvising"
        meaning: "You like a rough direction, with room to change your mind along the way."
        motifs: [reeds, boat]
        insight:
          title: "You write your plans in pencil"
          body: "You do make plans, and you think of them as the best idea so far. Deciding late lets you use what turns up, and a near deadline sharpens you nicely. The squeeze comes in those weeks when three things you left open all need closing on the same afternoon."
        action:
          title: "Take an early look inside"
          body: "On the day a task arrives, spend ten minutes poking at it with no intention of finishing. You will learn how big it really is and whether you need anything from anyone. After that, leave it as late as you safely can."
          goal: { title: "Give a new task ten early minutes", category: career, perWeek: 2 }
      - id: close-second
        from: -3
        label: "Only just an improviser"
        meaning: "Open options win over settled plans by so little that another day could give you a J."
        motifs: [stepping-stones, reeds]
        insight:
          title: "Organised when it is called for"
          body: "You can run a schedule well enough that people assume you enjoy it. Then a free Saturday comes, and you will not even commit to lunch. For you, planning is a tool that gets put away after use, and too long without putting it away makes you restless."
        action:
          title: "Protect a blank afternoon"
          body: "Use your organised side to fence off a few hours, and refuse to decide what they are for. When the time comes, step outside and follow whatever appeals. Errands will try to move in, so give them a different slot beforehand."
          goal: { title: "Keep a few hours unplanned", category: mind, perWeek: 1 }
      - id: balanced
        from: 0
        label: "Plans and freedom alike"
        meaning: "You rated plans and open options exactly alike, so your code shows J only because a tie takes the first letter."
        motifs: [reeds, path]
        insight:
          title: "Book the train, wing the rest"
          body: "You want to know where you are sleeping, and you would hate to know what you are doing at half past two. With a strict planner you turn rebellious, and with a drifter you end up holding the tickets. Your role depends a good deal on your companion."
        action:
          title: "Two fixed things a day"
          body: "Over breakfast, settle the two things that will definitely happen today, and leave everything else to find its own time. If the day is shared with someone, tell them which two, so that they know where you will bend and where you will not."
          goal: { title: "Set two fixed points for the day", category: growth, perWeek: 4 }
      - id: close-first
        from: 1
        label: "Only just a planner"
        meaning: "Settled plans win over open options by so little that another day could give you a P."
        motifs: [path, reeds]
        insight:
          title: "You make the list, then leave it at home"
          body: "Much of what you get from a plan comes from making it. Once you know the day could work, you are happy to let it go differently. Changes that you choose yourself feel like freedom, while the very same change sprung on you can be oddly irritating."
        action:
          title: "Ask if you would have picked it"
          body: "When somebody alters an arrangement, let the first flicker of annoyance pass and ask yourself: ‘If this had been my idea, would I like it?’ Go along gladly if so. If the answer is no, you have a proper reason to speak up."
          goal: { title: "Give a changed plan a fair hearing", category: mind, perWeek: 1 }
      - id: moderate-first
        from: 4
        label: "Leans towards planning"
        meaning: "You like to know what is coming, and can adapt when there is good reason."
        motifs: [path, windmill]
        insight:
          title: "Loose ends hum in the background"
          body: "An unbooked ticket or an unanswered invitation takes up a little of your attention until it is dealt with. So you deal with it, and life runs smoothly as a result. Once in a while you settle a question early mainly to make the humming stop."
        action:
          title: "Decide when to decide"
          body: "For a choice that would gain from more information, put a date in your calendar on which you will make it. The matter now has a plan, so your mind can put it down, and there is still time for a better option to appear."
          goal: { title: "Give an open question a date", category: growth, perWeek: 1 }
      - id: clear-first
        from: 11
        label: "Clearly a planner"
        meaning: "You much prefer things decided, prepared and finished in good time."
        motifs: [cairn, path]
        insight:
          title: "A plan is how you relax"
          body: "Others see the lists and assume that you are tense, when the lists are the reason you are calm. You have lived through Thursday once already in your head. That is why a casual ‘Shall we do something else?’ can land so hard: it knocks down something you had built."
        action:
          title: "Schedule the unexpected"
          body: "Something unforeseen turns up most days, so it deserves a slot like anything else. Leave forty empty minutes in the afternoon for it. If an interruption comes, it was in the plan. If none does, the time is yours for something pleasantly pointless."
          goal: { title: "Leave a spare slot in the day", category: mind, perWeek: 3 }

types:
  - code: ISTJ
    name: "The Cairn Builder"
    tagline: "Steady, exact and as good as your word."
    portrait: "A cairn goes up one well-chosen stone at a time, and people trust it in fog. You work in much the same way. You like to know the facts, think them over in peace and then do the thing properly, by a method that has earned its place. Fuss and grand promises leave you cold. What satisfies you is a job finished, a matter settled and the knowledge that it will still be standing next year."
    strengths:
      - "You remember what was agreed and what happened last time."
      - "You keep going through the unglamorous middle of a job."
      - "You hold everyone to the same standard, starting with yourself."
    blindSpots:
      - "A new method can look wrong to you simply because it has no record yet."
      - "You may assume that people know you value them, since you keep turning up."
      - "A late change of plan can get a no before you have really weighed it."
    work: "You tend to enjoy clear responsibilities, real information and enough quiet to get things right. Shifting priorities wear on you more than hard work does. When change is coming, ask for the reasons and a little notice, and you will often be the one who makes it function."
    relationships: "Your affection is practical: the lift to the station, the bill paid, the promise kept. You prefer a few long friendships to a crowd. Those close to you may also need to hear it said, and when they are upset, a minute of listening will help your good advice go in."
    motifs:
      - { motif: cairn, trait: "Builds things to last" }
      - { motif: tree, trait: "Rooted in experience" }
      - { motif: heron, trait: "Quiet concentration" }

  - code: ISFJ
    name: "The Cabin Warden"
    tagline: "Attentive, loyal and ready before you are asked."
    portrait: "When walkers come off the hill, someone has already lit the stove and aired the blankets. That is your kind of care: specific, well prepared and done without announcement. You notice the small facts of people’s lives and keep them safe, from how they take their tea to the date they are dreading. You like familiar places, settled plans and a few people known well, and you make life gentler for all of them."
    strengths:
      - "You turn sympathy into something useful, at the right moment."
      - "You remember the details that make a person feel known."
      - "You create routines that other people can rest in."
    blindSpots:
      - "Work done so quietly is easily missed, and that can hurt more than you show."
      - "You may put up with a problem for months to avoid one awkward conversation."
      - "Loyalty can keep you in an arrangement that has stopped serving anyone."
    work: "You are likely to be happiest where careful, practical effort helps people you can actually see, among colleagues who treat each other decently. Extra duties drift your way because you do them well. Keep a record of what you carry, and let someone know before it becomes too much."
    relationships: "You love by paying attention, and you may hope to be noticed just as closely in return. Not everyone watches as closely as you do, so a missed hint need not mean a lack of love. Asking plainly gives them the pleasure of looking after you for once."
    motifs:
      - { motif: cabin, trait: "Makes others feel safe" }
      - { motif: swans, trait: "Lasting loyalty" }
      - { motif: cairn, trait: "Care in the details" }

  - code: INFJ
    name: "The Lantern Keeper"
    tagline: "Quiet, imaginative and guided by care for others."
    portrait: "A lantern is a small light, tended in private and carried for someone else’s sake. You spend a lot of time beneath the surface of things, wondering what people mean, what they need and where it is all heading. Wondering is seldom enough for you, though. Once you have a picture of how life could be kinder, you want a plan for getting there, and you can follow it with a resolve that surprises those who took you for merely gentle."
    strengths:
      - "You listen for the meaning behind what people say."
      - "You can hold to a distant purpose through slow, quiet work."
      - "Your plans begin with what would be good for people."
    blindSpots:
      - "A reading of someone can feel so true that you forget to check it with them."
      - "Real results may disappoint you beside the version you imagined."
      - "You can hear everyone else’s troubles while keeping your own out of sight."
    work: "You want to believe in what the work is for, and to have unbroken time in which to do it thoughtfully. Noise, rivalry and constant switching drain you. Share your thinking while it is still rough, so that colleagues can travel with you towards the conclusion."
    relationships: "One searching conversation means more to you than a month of pleasantries. You give close attention and commit for the long run, but you open up slowly. When something hurts, mention it while it is small, before you have privately written the whole story and its ending."
    motifs:
      - { motif: lantern, trait: "A rich inner life" }
      - { motif: bridge, trait: "Care for others" }
      - { motif: path, trait: "A sense of purpose" }

  - code: INTJ
    name: "The Beacon Setter"
    tagline: "Independent, far-sighted and always a few moves on."
    portrait: "Whoever places a beacon has to study the whole shore and think about boats that have not yet sailed. You like that long view. Given some quiet, you work out how a thing fits together, where it is likely to fail and what should replace it, and then you draw up the steps. Custom and popularity carry little weight with you. A sound argument carries a great deal, even when you are the only one persuaded."
    strengths:
      - "You think about consequences that are still years away."
      - "You can turn an abstract idea into an ordered plan."
      - "You will hold an unpopular view when the reasoning supports it."
    blindSpots:
      - "A plan perfected alone can miss what the people on the ground already know."
      - "You may announce a conclusion and leave out the route that made it convincing."
      - "Feelings can look like noise to you, even when they will decide the outcome."
    work: "Hard problems, a long horizon and freedom over your methods tend to suit you. Meetings without a purpose do not. Your proposals will travel further if you show an early draft to the two people most affected and let them leave a mark on it."
    relationships: "You choose people carefully and take their futures as seriously as your own. Your care often arrives as a better way of doing something, which can be heard as criticism. Tell them what you admire as well, and leave room for time together that achieves nothing at all."
    motifs:
      - { motif: lighthouse, trait: "Takes the long view" }
      - { motif: path, trait: "A route worked out" }
      - { motif: heron, trait: "Thinks best alone" }

  - code: ISTP
    name: "The Silent Fisher"
    tagline: "Observant, practical and sparing with words."
    portrait: "Like the heron in the shallows, you watch for a good while and then make one well-aimed move. You want to know how things really work, and you find out by handling them. Long discussions and detailed schedules seem a poor substitute for looking at the problem itself. You like your own company and your own timing, and people often discover how much you had noticed only when something breaks and you already know why."
    strengths:
      - "You look at what is really happening before reaching for a theory."
      - "You find the simplest fix with whatever is at hand."
      - "You change approach without fuss when the facts change."
    blindSpots:
      - "People cannot tell whether your silence means contentment or objection."
      - "Slow problems may wait too long, because nothing has broken yet."
      - "Keeping your options open can leave someone else unable to plan."
    work: "You tend to like concrete problems, decent tools and being left to get on with it. Procedure for its own sake tries your patience. A two-line update, sent before anyone asks, is often all it takes to keep the independence that you value."
    relationships: "You offer easy, undemanding company and real help when it counts. Closeness grows for you side by side, over a shared task or a long drive. When you need space, saying when you will be back stops the other person from filling the silence with guesses."
    motifs:
      - { motif: heron, trait: "Watches, then acts" }
      - { motif: windmill, trait: "Knows how things work" }
      - { motif: boat, trait: "Free to change course" }

  - code: ISFP
    name: "The Swan Whisperer"
    tagline: "Gentle, present and true to what you love."
    portrait: "Wary creatures come close to someone who sits quietly and wants nothing from them. People do the same with you. You take in the world through its textures, colours and small moments, and you let others be as they are. You would sooner live your values than make a speech about them. Because you are so easy about most things, it can startle people to find the few on which you will not move at all."
    strengths:
      - "You notice what would make this moment better for someone, and do it."
      - "You accept people without trying to rearrange them."
      - "You find real pleasure in things that others hurry past."
    blindSpots:
      - "You may slip away from a disagreement before anyone knows there was one."
      - "Distant goals can lose out, week after week, to whatever today brings."
      - "A remark about your work can feel like a remark about you."
    work: "You are likely to enjoy work with a tangible result, a human benefit and room to do it your own way. Rigid timetables and jostling for credit put you off. Let people see what you have made, since it cannot speak for itself from inside a drawer."
    relationships: "You show love in small, well-observed acts and in unhurried time together. You give a lot of freedom and need the same. Since you so often say ‘I don’t mind’, take care to tell people on the occasions when you do."
    motifs:
      - { motif: swans, trait: "Quiet devotion" }
      - { motif: wildflowers, trait: "An eye for small things" }
      - { motif: reeds, trait: "Moves with the day" }

  - code: INFP
    name: "The Jetty Dreamer"
    tagline: "Reflective, idealistic and full of possible worlds."
    portrait: "At the end of the jetty, feet over the water, you may look as if you are doing nothing. Inside there are stories, questions and several other lives in progress. You measure choices against a private sense of what is right, and you are slow to close a door on any person or possibility. Everyday arrangements can struggle to hold your attention. Something that touches your values gets all of it, for as long as it takes."
    strengths:
      - "You can imagine your way into lives very different from your own."
      - "You know when something is out of line with what you believe."
      - "You see what a person might become, and give them time."
    blindSpots:
      - "An idea can stay unstarted because it is so perfect in your head."
      - "Practical details tend to wait until they have become urgent."
      - "Others may tread on a value of yours without ever having been told it was there."
    work: "Meaning is your fuel, and with it you can work with great originality and devotion. You tend to prefer a loose rein and time alone to think. Small deadlines that you choose yourself, with a friendly person expecting the result, help your ideas out into the world."
    relationships: "You hope to know and be known all the way down, and you offer a rare freedom from judgement. At times you may compare a real person with the one you pictured. Say a little more of what goes on inside you, as even those who love you see only part of it."
    motifs:
      - { motif: jetty, trait: "Room to reflect" }
      - { motif: balloon, trait: "A roaming imagination" }
      - { motif: lantern, trait: "Deeply held values" }

  - code: INTP
    name: "The Root Tracer"
    tagline: "Curious, precise and never quite done with a question."
    portrait: "Others admire the old pine. You want to know what is holding it up, and you will follow a root a long way underground to find out. Ideas are your favourite place to be alone, and an explanation that almost works bothers you more than none at all. You hold conclusions lightly, since a better one may turn up tomorrow. The reward is the moment when it all makes sense, whether or not anything comes of it."
    strengths:
      - "You question the assumption that everyone else started from."
      - "You can drop your own theory when a better one appears."
      - "You find the common principle behind problems that look unrelated."
    blindSpots:
      - "Once a thing is understood, actually finishing it can lose its appeal."
      - "You may correct a detail when the speaker hoped you would hear the feeling."
      - "Waiting for a complete answer can become a decision in itself."
    work: "You tend to thrive on open questions, long stretches of quiet and colleagues who enjoy being disagreed with. Routine reporting is harder going. Agree at the outset what would count as good enough, because your rough version is often all that anyone needed."
    relationships: "You bond by thinking together, and you give people plenty of room to be themselves. Your fondness can be so obvious to you that it never gets mentioned. Turn your curiosity on the people you love, ask how things are for them, and resist improving the answer."
    motifs:
      - { motif: tree, trait: "Gets to the root" }
      - { motif: heron, trait: "Absorbed in thought" }
      - { motif: birds, trait: "Ideas left free to roam" }

  - code: ESTP
    name: "The Squall Sailor"
    tagline: "Quick, direct and happiest in the thick of it."
    portrait: "Wind on a mountain lake changes by the minute, and you would not have it any other way. You read what is in front of you, make a move and correct it as you go. Talk, action and a bit of friendly sparring wake you up, while theory with no use attached sends you looking for the door. By the time a committee has agreed on the problem, you have usually tried two solutions and kept one."
    strengths:
      - "You spot a practical opening and take it while it is there."
      - "You say what you think, so people know where they stand."
      - "A collapsed plan gets you going when it stops others short."
    blindSpots:
      - "Today’s quick fix can turn into next month’s problem."
      - "A remark you forgot at once may stay with someone for days."
      - "You can mistake a person who needs time to think for one with nothing to say."
    work: "You are likely to enjoy pace, people and results that you can see by evening. Long planning cycles sap you. Before a big move, spend five minutes with someone who thinks in years, and agree who will look after the follow-up once the excitement is over."
    relationships: "You bring fun, candour and a readiness to get up and do something about it. Slow conversations about feelings or the future may make you fidget. Staying in your seat for them, with no joke and no solution, tells people how much they matter."
    motifs:
      - { motif: boat, trait: "Steers by the moment" }
      - { motif: waterfall, trait: "Energy for action" }
      - { motif: windmill, trait: "Goes with what works" }

  - code: ESFP
    name: "The Waterfall Dancer"
    tagline: "Warm, spontaneous and wholly here."
    portrait: "While the others are checking the map, you are already under the waterfall and calling them in. You meet life through your senses and like it best shared. You notice who has gone quiet, what would cheer them and where to get it at this hour. Plans are welcome so long as they give way to something better. People often find that the days they remember most fondly were ordinary ones until you turned up."
    strengths:
      - "You draw people in and put them at their ease."
      - "Your kindness is immediate and practical."
      - "You make the most of whatever the day really offers."
    blindSpots:
      - "Dull but important jobs can be outbid by every passing invitation."
      - "You may lighten a moment that needed to stay serious a little longer."
      - "A warm yes to everyone can add up to more than one week will hold."
    work: "You tend to shine where there are people to meet, things to do and a response you can see on someone’s face. Long solitary tasks are the hard part. Do them in company, in short bursts, with something pleasant waiting at the other end."
    relationships: "You are generous with your time, affection and attention, and you make people feel enjoyed. Tension is uncomfortable, so changing the subject can be tempting. An occasional sober talk about money, plans or hurt feelings protects all the good times on either side of it."
    motifs:
      - { motif: waterfall, trait: "Joy in the moment" }
      - { motif: campfire, trait: "Warmth to share" }
      - { motif: wildflowers, trait: "Senses wide awake" }

  - code: ENFP
    name: "The Wildflower Sower"
    tagline: "Enthusiastic, inventive and quick to believe in people."
    portrait: "You go through life with pockets full of seed, scattering ideas, introductions and encouragement wherever the ground looks promising. A chat with a stranger can become a new plan for your life, or for theirs. You follow what feels meaningful and like to stay free for whatever comes next. You do not always stay to do the watering, yet a surprising number of things are flowering because you once said ‘You know what you should do?’"
    strengths:
      - "You see promise in people, and tell them so."
      - "You connect ideas and friends that would never otherwise have met."
      - "Your excitement gets things off the ground."
    blindSpots:
      - "The next beginning tends to arrive just as the last one needs finishing."
      - "Something you said in a glow of enthusiasm may be taken as a promise."
      - "Costs and timings can look smaller from a distance than they turn out to be."
    work: "Variety, good company and a cause you care about tend to bring out your best. Repetition and close supervision dim you. Keep a place to park new ideas, limit how many are live at once, and treasure any colleague who loves the last tenth of a project."
    relationships: "You get to the real conversation quickly and make people feel fascinating. With so many to care about, the nearest can sometimes get what is left over. Small, kept arrangements show them that your warmth will be there on an ordinary Tuesday too."
    motifs:
      - { motif: wildflowers, trait: "Sees promise everywhere" }
      - { motif: birds, trait: "A free, sociable spirit" }
      - { motif: campfire, trait: "Warm encouragement" }

  - code: ENTP
    name: "The Balloonist"
    tagline: "Inventive, talkative and keen to see it from another angle."
    portrait: "From a balloon the familiar valley looks quite different, and you never know exactly where you will land. Both facts delight you. You think by talking, test ideas by arguing with them and hear ‘We have always done it this way’ as an invitation. You can take a side just to find out whether it holds. What you want from a day is a new thought and somebody lively to try it on."
    strengths:
      - "You come up with another option when everyone else sees two."
      - "You find the weak point in a plan before events do."
      - "You think on your feet and enjoy being challenged."
    blindSpots:
      - "What is sport to you may feel like an attack to the other person."
      - "A working routine can get dismantled mainly because it bored you."
      - "Someone else often ends up handling the details of your idea."
    work: "You are likely to enjoy new problems, sharp colleagues and permission to question the brief. Upkeep holds you less. Your reputation will rest on the few ideas that you bring all the way down to land, so choose those deliberately and tell someone the date."
    relationships: "Life near you is seldom dull, and you pay people the compliment of engaging with what they think. Check that they are in the mood before you take the other side. Sometimes the most surprising thing you can say is a sincere ‘You’re right’ with nothing after it."
    motifs:
      - { motif: balloon, trait: "A fresh angle" }
      - { motif: birds, trait: "Lively exchange" }
      - { motif: boat, trait: "Open to any heading" }

  - code: ESTJ
    name: "The Master Miller"
    tagline: "Organised, plain-spoken and good for getting it done."
    portrait: "The whole valley eats because somebody keeps the sails turning, the weights honest and the flour going out on time. You are readily that somebody. Faced with a muddle, you start sorting out who will do what and by when, usually aloud. You trust experience, like a clear decision and think that the same rules should apply to all. A good day ends with something to show for it and tomorrow already arranged."
    strengths:
      - "You turn a vague intention into jobs, names and dates."
      - "You are clear about what you expect and what you will deliver."
      - "You deal with a practical problem while it is still small."
    blindSpots:
      - "A different way of doing it can look like a wrong way."
      - "You may take silence for agreement when people simply had no opening."
      - "An unproven idea can be dismissed before it has had a fair trial."
    work: "You tend to like clear goals, visible results and a team that does what it said it would. Dithering frustrates you. Ask for other views before giving yours, since once you have spoken with your usual certainty, the useful doubts may stay unspoken."
    relationships: "You show up, sort things out and keep the occasions that hold people together. Those you love know they can count on you. They may not always want to be organised, though, so ask before you fix, and let some things be done badly and happily."
    motifs:
      - { motif: windmill, trait: "Keeps things running" }
      - { motif: cairn, trait: "Order and fairness" }
      - { motif: campfire, trait: "Rallies the team" }

  - code: ESFJ
    name: "The Fireside Host"
    tagline: "Welcoming, dependable and mindful of everyone."
    portrait: "A fire on the shore does not just happen. Someone chose the evening, brought the wood and remembered who cannot eat what. You enjoy being that person, and you enjoy it most when the circle is full. You keep track of people in concrete ways, through birthdays, lifts and meals left on doorsteps. Good feeling matters to you, and you know that it is kept alive by plans, habits and turning up."
    strengths:
      - "You notice who is on the edge and bring them in."
      - "You follow a kind thought with an actual arrangement."
      - "You keep groups and traditions going through the years."
    blindSpots:
      - "A disagreement can feel like a rift when it is only a disagreement."
      - "You may give the help you would want before asking what they want."
      - "When thanks do not come, you can end up trying harder instead of resting."
    work: "You are likely to do well with people around you, a clear structure and a practical service to give. A cold atmosphere costs you more than a heavy workload. When you get blunt feedback, ask for an example, as it is usually about something much smaller than it felt."
    relationships: "You put steady, visible effort into the people you love, and you feel loved when it is returned. Some will return it in a different currency, or need more time alone than you do. Let them host you now and then, even if they forget the napkins."
    motifs:
      - { motif: campfire, trait: "Gathers people in" }
      - { motif: cabin, trait: "Practical care" }
      - { motif: tree, trait: "Keeps traditions alive" }

  - code: ENFJ
    name: "The Bridge Maker"
    tagline: "Encouraging, purposeful and at home among people."
    portrait: "You look at two banks and see where the crossing could go: between one person and another, or between who someone is and who they might be. Then you gather helpers and set a date. Conversation is where you come alive, especially when it turns to hopes and what is getting in their way. You want things to be better for people, and you are organised enough to make that more than a wish."
    strengths:
      - "You put a shared hope into words that people can act on."
      - "You look for the common ground in a divided room."
      - "You follow up, so your encouragement turns into progress."
    blindSpots:
      - "Your plan for someone’s growth may be bigger than their own."
      - "You can smooth over a dispute that needed to be had."
      - "Awkward facts may get too little weight when the cause is a good one."
    work: "You tend to enjoy bringing people along towards something worthwhile, whether or not you are in charge. Impersonal or cynical places wear you down. Guard some time for your own tasks, and invite a sceptic to check the figures before everyone is inspired."
    relationships: "You are wholehearted, expressive and interested in who the other person is becoming. It is easy for you to settle into being the helper every time. Let people see you tired or unsure, and allow them the odd mistake that you could have prevented."
    motifs:
      - { motif: bridge, trait: "Brings people together" }
      - { motif: wildflowers, trait: "Helps others grow" }
      - { motif: path, trait: "A shared direction" }

  - code: ENTJ
    name: "The Trail Cutter"
    tagline: "Decisive, outspoken and headed somewhere."
    portrait: "Where others see a mountainside, you see where the path ought to run, and before long you have a party out there with spades. You think in large aims and ordered steps, and you do much of that thinking aloud. A strong counter-argument pleases you more than polite agreement. Drift is what you find hard to bear: if something could plainly work better, you can see little reason to leave it until next year."
    strengths:
      - "You connect a distant goal to what has to happen this week."
      - "You make the decision that everyone has been circling."
      - "You argue openly and respect those who argue back."
    blindSpots:
      - "At your pace, people may comply long before they are convinced."
      - "A small practical objection can be waved away and turn out to matter."
      - "Rest and idle time together can get treated as delays."
    work: "You are likely to want scope, capable colleagues and a real say in the direction. Being made to follow a poor plan is your particular misery. Give quieter people the question a day ahead, and their answers will save you from some expensive detours."
    relationships: "You back your people energetically and like building a future with them. Your frankness is meant as respect, though it can arrive with more force than you feel. At home, being understood matters more than being right, and some evenings need no objective."
    motifs:
      - { motif: path, trait: "Sets the direction" }
      - { motif: balloon, trait: "Thinks on a large scale" }
      - { motif: lighthouse, trait: "Clear, firm judgement" }

items:
  - { scale: EI, pole: E, text: "An evening with lots of people leaves me full of energy." }
  - { scale: SN, pole: N, text: "I am more excited by what could be than by what already is." }
  - { scale: TF, pole: T, text: "I can set feelings aside and decide on the facts." }
  - { scale: JP, pole: P, text: "My favourite days are the ones I make up as I go." }
  - { scale: SN, pole: S, text: "I am a realist who takes things as they are." }
  - { scale: EI, pole: I, text: "A whole weekend in my own company is my idea of a treat." }
  - { scale: JP, pole: J, text: "I enjoy having my week mapped out before it begins." }
  - { scale: TF, pole: F, text: "I will turn down the option that wins on paper if my heart is elsewhere." }
  - { scale: EI, pole: E, text: "I do my best thinking out loud, with someone to bounce off." }
  - { scale: TF, pole: T, text: "People come to me when they want a frank opinion with no sugar on it." }
  - { scale: SN, pole: N, text: "I enjoy a good theory, whether or not it has a use." }
  - { scale: JP, pole: P, text: "A last-minute change of plan feels like an adventure to me." }
  - { scale: TF, pole: F, text: "When a friend is struggling, I offer comfort long before advice." }
  - { scale: EI, pole: I, text: "In a group, I am happiest listening and taking it all in." }
  - { scale: SN, pole: S, text: "I trust hands-on experience over a clever theory." }
  - { scale: JP, pole: J, text: "I like to finish well ahead of a deadline." }
  - { scale: SN, pole: N, text: "My mind leaps between subjects and finds surprising links." }
  - { scale: EI, pole: E, text: "I love striking up conversations with people I have just met." }
  - { scale: JP, pole: P, text: "I keep my options open so that I can take whatever chance comes along." }
  - { scale: TF, pole: T, text: "I enjoy testing an argument to see whether it holds." }
  - { scale: JP, pole: J, text: "A steady routine brings out the best in me." }
  - { scale: SN, pole: S, text: "Give me a tried and tested method and I am in my element." }
  - { scale: TF, pole: F, text: "I will gladly let a point go to keep the warmth between us." }
  - { scale: EI, pole: I, text: "I like to let people get to know me slowly." }
  - { scale: TF, pole: T, text: "I show that I care by working out how to fix the problem." }
  - { scale: JP, pole: P, text: "I like to dive in and let a project find its own shape." }
  - { scale: EI, pole: E, text: "After a hard week, going out with people is what restores me." }
  - { scale: SN, pole: N, text: "I naturally explain things through images and comparisons." }
  - { scale: EI, pole: I, text: "I say little until I have something worth saying." }
  - { scale: TF, pole: F, text: "I judge a choice first by how it will feel for the people involved." }
  - { scale: JP, pole: J, text: "I like to make a decision early and have it settled." }
  - { scale: SN, pole: S, text: "I describe things exactly as they happened, in plain words." }
  - { scale: JP, pole: P, text: "I have a knack for picking up whichever job suits the moment." }
  - { scale: SN, pole: N, text: "I look for the hidden meaning in ordinary events." }
  - { scale: EI, pole: E, text: "I am often the one who gets the conversation going." }
  - { scale: TF, pole: T, text: "To me, fairness means one standard for everyone, including the people I love." }
  - { scale: SN, pole: S, text: "My attention stays on what needs doing here and now." }
  - { scale: JP, pole: J, text: "I enjoy a trip more when the details are arranged beforehand." }
  - { scale: EI, pole: I, text: "I am at my best working alone for hours at a stretch." }
  - { scale: TF, pole: F, text: "One person’s story can persuade me more than a page of figures." }
  - { scale: EI, pole: E, text: "I thrive on having a wide circle and plenty of invitations." }
  - { scale: JP, pole: P, text: "I happily drop what I am doing when something more interesting turns up." }
  - { scale: TF, pole: T, text: "I will back the most logical option even when it makes me unpopular." }
  - { scale: SN, pole: N, text: "I love imagining how differently we might live in fifty years." }
  - { scale: TF, pole: F, text: "I would rather be known for my warmth than for my sharp judgement." }
  - { scale: SN, pole: S, text: "The conversations I enjoy most are about real, everyday things." }
  - { scale: JP, pole: J, text: "Ticking off the last thing on a list is a high point of my day." }
  - { scale: EI, pole: I, text: "Two or three close people are all the company I need." }
  - { scale: SN, pole: N, text: "I am happiest at the big-idea stage of a project." }
  - { scale: TF, pole: T, text: "In an emotional discussion, I am the one who brings it back to reason." }
  - { scale: EI, pole: E, text: "I feel at home in a room full of noise and chatter." }
  - { scale: JP, pole: P, text: "I trust myself to improvise on the day." }
  - { scale: EI, pole: I, text: "When something big happens, I like to take it in alone before telling anyone." }
  - { scale: SN, pole: S, text: "I am the one who keeps an eye on the practical details." }
  - { scale: TF, pole: F, text: "I am glad to be the soft-hearted sort." }
  - { scale: JP, pole: J, text: "I am the one who turns ‘sometime’ into a date and a time." }
