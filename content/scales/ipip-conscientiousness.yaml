scales:
  - key: C
    name: "Conscientiousness"
    description: "How far you organise yourself, keep to commitments and work steadily towards your aims. The published scale has the same name."
    direction: neutral
    parts: [C1, C2, C3, C4, C5, C6]
    bands:
      - id: very-low
        fromPercentile: 0
        label: "Very free-wheeling"
        meaning: "You live by plans, routines and duties far less than most people do."
        motifs: [birds, boat]
        insight:
          title: "You run on interest and emergencies"
          body: "If a thing is fascinating or on fire, you can be magnificent. Everything in between, like forms, renewals and laundry, tends to wait until it qualifies. You have probably been told to try harder for years, when what helps more is arranging life so that less depends on remembering to try."
        action:
          title: "Make one chore do itself"
          body: "Choose something that keeps catching you out and take yourself out of the process. Set up the automatic payment, the repeat order or the alarm with a label on it. Ten minutes spent once will outperform any number of good resolutions."
          goal: { title: "Put one chore on autopilot", category: growth, perWeek: 1 }
      - id: low
        fromPercentile: 10
        label: "Takes things as they come"
        meaning: "You are more casual about order, schedules and targets than most people."
        motifs: [reeds, boat]
        insight:
          title: "It generally works out, with a sprint"
          body: "You get there, a little late and by an unplanned route, and you waste few evenings on things that turn out not to matter. Every so often you buy a notebook and design a whole new self. The system is usually so ambitious that one missed day finishes it off."
        action:
          title: "Choose a habit too small to drop"
          body: "Attach one tiny act to something that you already do, such as glancing at tomorrow’s calendar while you brush your teeth. Add nothing else for a month. When you miss a day, just do it the next, since there is no streak to protect."
          goal: { title: "Glance at tomorrow’s calendar", category: growth, perWeek: 5 }
      - id: middle
        fromPercentile: 30
        label: "Organised where it counts"
        meaning: "You are about as organised and persistent as most people, more so in some areas than others."
        motifs: [stepping-stones, windmill]
        insight:
          title: "Other people’s deadlines get your best"
          body: "What you owe to an employer or a friend is done properly and on time. What you owe only to yourself, such as the exercise or the half-written story, gets moved to next week. You have all the skills. They just tend to report for duty when someone is expecting them."
        action:
          title: "Give a private aim a witness"
          body: "Tell a friend one thing you mean to do for yourself by Sunday, and promise them a photograph of it done. Offer the same service in return. It moves your own project into the category of things that you reliably deliver."
          goal: { title: "Report progress to a friend", category: growth, perWeek: 1 }
      - id: high
        fromPercentile: 70
        label: "Organised and dependable"
        meaning: "You plan ahead and follow through more than most people do."
        motifs: [cairn, windmill]
        insight:
          title: "The reward for reliability is more to do"
          body: "You booked the table, kept the receipt and read the attachment. People have noticed, and have gently stopped doing those things themselves. It is always quicker to handle it than to watch it be handled badly, and so your share grows by one small job at a time."
        action:
          title: "Hand over a whole job"
          body: "Pass one recurring task to someone else, including the part where they have to remember it. Agree what finished looks like, then send no reminders and make no improvements. A wobbly first attempt is the price of never having to think about it again."
          goal: { title: "Leave a job wholly to someone else", category: career, perWeek: 1 }
      - id: very-high
        fromPercentile: 90
        label: "Very thorough and disciplined"
        meaning: "You are far more orderly, hard-working and careful than most people."
        motifs: [cairn, path]
        insight:
          title: "You will relax when everything is done"
          body: "Your word is as good as a receipt, and you achieve things that others only plan. But you are also very good at seeing what else needs doing, so the list refills as fast as you clear it. Rest that has to wait for the end of the list may wait for years."
        action:
          title: "Stop by the clock"
          body: "Set a finishing time and keep it as faithfully as you would any other commitment, with something still undone. Note where to pick it up tomorrow. The discomfort usually fades within the half hour, and the evening on the other side is yours."
          goal: { title: "Stop at my finishing time", category: mind, perWeek: 4 }

  - key: C1
    name: "Feeling capable"
    description: "How sure you are that you can handle tasks and do them well. Published as Self-Efficacy, it reflects your confidence and does not test your ability."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Unsure until it is done"
        meaning: "You are less certain than most people that you will handle things well."
        motifs: [stepping-stones, lantern]
        insight:
          title: "Everyone else seems to have had the manual"
          body: "You see your own fumbling from the inside and other people’s results from the outside, which is never a fair contest. When something does go well, you may put it down to luck or its being easy. That way the doubt survives any amount of evidence."
        action:
          title: "Collect the evidence"
          body: "At the end of the day, record one thing that you handled and what you did that made it work. Ordinary things count, like the awkward call or the sorted bill. Read the list back just before you next face something that you doubt you can do."
          goal: { title: "Record one thing I handled", category: growth, perWeek: 4 }
      - id: middle
        fromPercentile: 30
        label: "Confident on known ground"
        meaning: "You trust your competence about as much as most people, most of all where you have practice."
        motifs: [path, stepping-stones]
        insight:
          title: "You forget that you were ever new"
          body: "In your own territory you hardly think about whether you can. Just outside it, you are quick to say ‘I’m no good at that sort of thing.’ Yet everything you now do smoothly once felt just as clumsy, and the knack of getting through that stage travels with you."
        action:
          title: "Take the job next door"
          body: "Volunteer for something that is mostly familiar with one part you have never done. Before starting, name the skills you already have that will carry over. Confidence spreads best from its own edges, a field at a time."
          goal: { title: "Take on a slight stretch", category: career, perWeek: 1 }
      - id: high
        fromPercentile: 70
        label: "Sure of getting it done"
        meaning: "You have more faith than most people in your ability to handle what comes."
        motifs: [lighthouse, path]
        insight:
          title: "‘Leave it with me’"
          body: "You assume that you will work it out, and so you begin, persist and usually do. It is a belief that helps to make itself true. The question it can crowd out is whether you have the time, because being able to do each of six things feels much like being able to do all six."
        action:
          title: "One in, one out"
          body: "Treat your commitments like a full shelf. Before saying ‘Leave it with me’ again, name the thing that will be finished, postponed or handed back to make room. If nothing can come off, offer a later date. Your ability was never the part in doubt."
          goal: { title: "Make room before taking on more", category: career, perWeek: 2 }

  - key: C2
    name: "Tidiness"
    description: "How much you keep your things and surroundings in order. Published as Orderliness."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "At home in a muddle"
        meaning: "You tidy less than most people, and live with more things left out."
        motifs: [wildflowers, reeds]
        insight:
          title: "It is in the second pile, near the bottom"
          body: "You put things down where you finished with them, and after a day they become scenery. Mostly this costs you nothing. The exceptions are the ten frantic minutes before leaving the house, and anybody who shares your space and cannot stop seeing what you no longer notice."
        action:
          title: "Put the bowl where the keys land"
          body: "Watch where your most-hunted things naturally end up, and place an open bowl, hook or basket on that very spot. Avoid lids. Storage that follows your habits has a far better chance than storage that expects you to change them."
          goal: { title: "Drop my essentials in one spot", category: growth, perWeek: 5 }
      - id: middle
        fromPercentile: 30
        label: "Tidy in waves"
        meaning: "You keep about as much order as most people, letting things slide and then catching up."
        motifs: [cabin, stepping-stones]
        insight:
          title: "Nothing cleans like a visitor"
          body: "Things gather on the chair and the counter until some line is crossed, and then you do the lot in a righteous hour. You like order enough to restore it, if not quite enough to maintain it. The state of that chair is a fair gauge of how full your week has been."
        action:
          title: "Keep one island clear"
          body: "Choose the single surface that most affects your mood, perhaps the kitchen table or the bedside, and clear it each evening for the length of one song. Let the tide come and go everywhere else. You will always have somewhere calm to look."
          goal: { title: "Clear one surface for one song", category: mind, perWeek: 4 }
      - id: high
        fromPercentile: 70
        label: "A place for everything"
        meaning: "You keep your surroundings in better order than most people, and like it that way."
        motifs: [cairn, cabin]
        insight:
          title: "You cannot settle until it is straight"
          body: "A cluttered room talks to you, each stray object making its small request. Putting things right is how you get some quiet. It is easy to suppose that whoever left the mug there heard it too and ignored it, when most likely it said nothing to them at all."
        action:
          title: "Do the main thing in an untidy room"
          body: "Once in a while, begin the work, the game or the conversation with the washing-up still undone, and give it twenty minutes before you straighten anything. You keep your love of order, and gain the choice of when it gets to go first."
          goal: { title: "Let the tidying wait twenty minutes", category: mind, perWeek: 2 }

  - key: C3
    name: "Sense of duty"
    description: "How firmly you feel bound by promises, rules and telling the truth. Published as Dutifulness."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Treats rules as guidance"
        meaning: "You feel less tightly bound by rules and undertakings than most people say they do."
        motifs: [boat, birds]
        insight:
          title: "Circumstances get a say"
          body: "When a rule or an arrangement has stopped making sense, you may think it only reasonable to adjust it. Nearly everyone does so at times, and you may just be readier to admit it. Other people build on what they are told, though, and you do not always see the afternoon that they arranged around it."
        action:
          title: "Say how firm it is"
          body: "When you agree to something, tell the person whether it is a promise or a probably. Make fewer of the first kind and guard them. If a probably starts to slip, let them know that same day, while they can still make other plans."
          goal: { title: "Make one small promise and keep it", category: social, perWeek: 2 }
      - id: middle
        fromPercentile: 30
        label: "Keeps the promises that count"
        meaning: "You take obligations as seriously as most people, with some give on the small ones."
        motifs: [bridge, cairn]
        insight:
          title: "It is the little ones that get away"
          body: "You would never miss the airport run or lie about something important. ‘I’ll send you that link’ and ‘We must have you round’ are another matter. Each is too slight to feel like a debt, yet they are why certain names give you a small twinge when they light up your phone."
        action:
          title: "Pay off a twinge"
          body: "Think of one minor thing you said you would do and have not. Return the book, make the introduction or tell them honestly that it is not going to happen. It rarely takes five minutes, and people are touched that you remembered."
          goal: { title: "Close one small open promise", category: social, perWeek: 2 }
      - id: high
        fromPercentile: 70
        label: "A promise is a promise"
        meaning: "You hold yourself to your word and to the rules more strictly than most people."
        motifs: [lighthouse, tree]
        insight:
          title: "You turn up with a temperature"
          body: "Once you have said that you will, the matter is closed, however much has changed since. People build on your word without a second thought. Sometimes you go to great lengths to honour an arrangement that the other person would happily have moved, had they known what it was costing."
        action:
          title: "Ask to be released"
          body: "Look over your commitments for one that has become much heavier since you made it. Ask, in good time, whether it could be changed, and accept the answer. Renegotiating openly is a way of respecting a promise, and you would gladly do the same for them."
          goal: { title: "Review what I have committed to", category: mind, perWeek: 1 }

  - key: C4
    name: "Drive to achieve"
    description: "How hard you push yourself, and how far beyond what is required. Published as Achievement-Striving."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Content with good enough"
        meaning: "You feel less need than most people to go beyond what a task requires."
        motifs: [jetty, wildflowers]
        insight:
          title: "You can leave at five and not look back"
          body: "You work out what is needed, supply it and keep the rest of yourself for other things. Gold stars have little hold on you. There is probably something on which you lavish effort without calling it work, and it is a better clue to what moves you than any appraisal."
        action:
          title: "Spend extra where it buys you something"
          body: "Find the one task where a bit more effort would bring a thing you really want, such as more freedom, less hassle or a skill you would enjoy having. Give that an additional half hour. Everything else can stay at good enough."
          goal: { title: "Give one task an extra half hour", category: career, perWeek: 2 }
      - id: middle
        fromPercentile: 30
        label: "Works hard for a reason"
        meaning: "You put in about as much effort as most people, and more when you see the point."
        motifs: [windmill, path]
        insight:
          title: "You have another gear, and you choose when"
          body: "For a project you believe in or a person you respect, you will stay late and enjoy it. For a report that nobody reads, you will not. So when your effort sags for weeks together, it is worth asking whether you have lost sight of who the work is for."
        action:
          title: "Find out where it lands"
          body: "Follow one piece of your work, paid or unpaid, to the person who receives it, and ask what difference it makes and which part they value. You may come away with a reason to do it well, or with permission to do less of it."
          goal: { title: "Ask who my work helps, and how", category: career, perWeek: 1 }
      - id: high
        fromPercentile: 70
        label: "Goes the extra mile"
        meaning: "You work harder and ask more of yourself than most people do."
        motifs: [path, balloon]
        insight:
          title: "The summit lasts about ten minutes"
          body: "You work for months towards something, get it, and are thinking about the next thing by the time you reach the car park. That hunger has taken you a long way. It also quietly turns each achievement into the new minimum, so that from inside you may never seem to be ahead."
        action:
          title: "Stay for the view"
          body: "When you finish something, mark it before you begin anything else. Take a walk, have a good lunch or tell someone who knows what it took. Spend a moment on what you would have thought of this three years ago."
          goal: { title: "Mark something I have finished", category: mind, perWeek: 1 }

  - key: C5
    name: "Getting down to it"
    description: "How easily you start tasks and carry your plans through. Published as Self-Discipline."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Needs a run-up"
        meaning: "You find it harder than most people to get started, especially on dull or daunting tasks."
        motifs: [stepping-stones, jetty]
        insight:
          title: "Three weeks of dread, twenty minutes of work"
          body: "When you finally do the thing, you are often amazed at how small it was. What you were putting off was the feeling at the start of it: boredom, confusion or the fear of doing it badly. Meanwhile the time you spent avoiding it did not even feel like time off."
        action:
          title: "Only open the document"
          body: "Name the first physical movement that the task needs, like finding the letter or putting on your shoes, and do that plus five minutes. You have full permission to stop there. Starting is the skill you are practising, so it counts either way."
          goal: { title: "Make a five-minute start", category: career, perWeek: 4 }
      - id: middle
        fromPercentile: 30
        label: "Gets there after a cup of tea"
        meaning: "You get down to things about as readily as most people, with some circling first."
        motifs: [windmill, stepping-stones]
        insight:
          title: "One item keeps moving to tomorrow"
          body: "You get through most of your list, and on some days you are at your most productive while avoiding one particular line of it. That line is seldom the hardest. More often it is the vaguest, something like ‘sort out pension’, with no obvious place to take hold."
        action:
          title: "Rewrite the one that keeps slipping"
          body: "Find the task you have carried forward longest, and reword it as something a stranger could do without asking questions: who to ring, what to open, what to ask. Put it first tomorrow, ahead of the easy wins."
          goal: { title: "Turn a vague task into a clear step", category: career, perWeek: 2 }
      - id: high
        fromPercentile: 70
        label: "Gets straight to it"
        meaning: "You start promptly and follow through more easily than most people."
        motifs: [windmill, cairn]
        insight:
          title: "You do not wait to feel like it"
          body: "The form arrives and you fill it in. To many people that looks like a superpower, and it spares you a lot of dread. Being so ready to act has one hazard: whatever turns up gets done, including things that did not deserve you or would have gone away by Thursday."
        action:
          title: "Cross one off without doing it"
          body: "Before you set to work, read down your list and ask of each line what would really happen if it were never done. Strike out the one with the feeblest answer. Give the time to something that matters and will never be urgent."
          goal: { title: "Drop one task that does not matter", category: career, perWeek: 1 }

  - key: C6
    name: "Thinking before acting"
    description: "How much you pause to consider before you act or decide. Published as Cautiousness."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Quick off the mark"
        meaning: "You act on the spur of the moment more than most people do."
        motifs: [waterfall, boat]
        insight:
          title: "Booked before the others have replied"
          body: "The gap between idea and action is very short in you, and some of the best things in your life came through it. So did a few parcels, promises and messages that you would like back. Speed is nearly free when a choice can be undone, and costly when it cannot."
        action:
          title: "Check for a way back"
          body: "Ask one question before you jump: ‘Could I undo this tomorrow?’ If you could, go ahead and enjoy it. If you could not, leave it in the basket or the drafts overnight. A really good idea will still be one at breakfast."
          goal: { title: "Sleep on a choice I cannot undo", category: growth, perWeek: 1 }
      - id: middle
        fromPercentile: 30
        label: "Looks once, then goes"
        meaning: "You think ahead about as much as most people, and sometimes act on impulse."
        motifs: [stepping-stones, path]
        insight:
          title: "Careful, unless you are being hurried"
          body: "Left to yourself, you give a decision about the thought it deserves. Your regrets probably share a setting: someone was waiting, the offer ended at midnight or everybody else had already said yes. It is borrowed urgency that gets you, more than any rashness of your own."
        action:
          title: "Treat a rush as a reason to slow down"
          body: "When you feel pressed to answer on the spot, step out of the room or away from the screen, even for three minutes. Ask what you would choose if the same offer were open next week. Then go back and say that."
          goal: { title: "Step away before a hurried yes", category: mind, perWeek: 1 }
      - id: high
        fromPercentile: 70
        label: "Measures twice"
        meaning: "You consider your moves more carefully than most people, and seldom act rashly."
        motifs: [heron, cairn]
        insight:
          title: "You read the reviews for a tin opener"
          body: "You rarely have to apologise, return things or wonder what came over you. The same care gets applied to matters large and small, however, and its cost leaves no trace. Nobody sends a bill for the trip that sold out or the remark whose moment passed."
        action:
          title: "Decide a small thing in ten seconds"
          body: "Choose an area where a mistake would hardly matter, such as lunch, a film or which way to walk, and go with the first option that appeals. Notice afterwards how it turned out. You are saving your thoroughness for the choices that reward it."
          goal: { title: "Make one snap choice", category: growth, perWeek: 3 }
